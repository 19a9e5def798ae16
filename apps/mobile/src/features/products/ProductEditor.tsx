import {
  productInput,
  productKind,
  productKindNames,
  routes,
  type Product,
} from '@business-day/shared'
import { useWatch } from 'react-hook-form'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import {
  ChipsField,
  MoneyField,
  NumberField,
  TextField,
  ToggleField,
} from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { goBack } from '@/components/Header'
import { Notice } from '@/components/Notice'
import { showSnack } from '@/components/Snackbar'
import { EditListed } from '@/features/setup/EditListed'

const kinds = productKind.options.map((value) => ({ value, label: productKindNames[value] }))

function ProductForm({ product }: { product?: Product }) {
  const { business } = useMembership()
  const create = useWrite(routes.createProduct)
  const update = useWrite(routes.updateProduct)
  const form = useSchemaForm(
    productInput,
    product ?? { kind: 'pack', name: '', priceMinor: undefined, credits: null, validDays: null },
  )
  const kind = useWatch({ control: form.control, name: 'kind' })

  return (
    <FormScreen
      title={product ? `Edit ${product.kind}` : 'New pack or pass'}
      form={form}
      onSubmit={async (body) => {
        const saved = await (product
          ? update.mutateAsync({ params: { id: product.id }, body })
          : create.mutateAsync({ body }))
        showSnack(`Saved ${saved.name}`)
        goBack()
      }}
    >
      {product ? (
        <Notice message="Those already sold keep their credits and end dates." />
      ) : (
        <ChipsField
          name="kind"
          label="Kind"
          hint={kind === 'pack' ? 'Each booking takes one credit.' : 'Unlimited until it ends.'}
          options={kinds}
          onChosen={(chosen) => chosen !== 'pack' && form.setValue('credits', null)}
        />
      )}
      <TextField name="name" label="Name" />
      <MoneyField name="priceMinor" label="Price" currency={business.currency} />
      {kind === 'pack' && <NumberField name="credits" label="Credits" />}
      <NumberField
        name="validDays"
        label="Days it lasts"
        hint="Counting the day of sale. Leave it empty for no end date."
      />
      {product && <ToggleField name="active" label="On sale" hint="Turn it off to archive it." />}
    </FormScreen>
  )
}

export const NewProductScreen = () => <ProductForm />

export function EditProductScreen() {
  return (
    <EditListed thing="pack or pass" read={useRead(routes.listProducts, {})}>
      {(product) => <ProductForm key={product.id} product={product} />}
    </EditListed>
  )
}
