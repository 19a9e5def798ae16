import { businessChanges, routes } from '@business-day/shared'
import { useWatch } from 'react-hook-form'
import { useMembership } from '@/api/account'
import { refreshMe } from '@/api/client'
import { useWrite } from '@/api/hooks'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { goBack } from '@/components/Header'
import { showSnack } from '@/components/Snackbar'
import { filesOf, formPhotos, photoCall, savedPhotos } from '@/features/pictures/formPhotos'
import { PhotosField } from '@/features/pictures/PhotosField'
import { ThemeProvider } from '@/theme'
import { ColourField } from './ColourField'

const brandingForm = businessChanges.pick({ brandColor: true }).extend({ logo: formPhotos })

export function BrandingScreen() {
  const { name, brandColor, logoUrl } = useMembership().business
  const form = useSchemaForm(brandingForm, { brandColor, logo: savedPhotos(logoUrl) })
  const preview = useWatch({ control: form.control, name: 'brandColor' })
  const update = useWrite(routes.updateBusiness)
  const setLogo = useWrite(routes.setLogo, photoCall)
  const removeLogo = useWrite(routes.removeLogo)
  return (
    <ThemeProvider brandColor={preview}>
      <FormScreen
        title="Branding"
        subtitle={name}
        form={form}
        onSubmit={async ({ logo, ...body }) => {
          const files = filesOf(logo)
          if (files.length > 0) await setLogo.mutateAsync({ files })
          else if (logoUrl && logo.length === 0) await removeLogo.mutateAsync({})
          await update.mutateAsync({ body })
          await refreshMe()
          showSnack('Branding is saved')
          goBack()
        }}
      >
        <ColourField
          name="brandColor"
          label="Colour"
          hint="For this app and the pages that your customers open."
        />
        <PhotosField
          name="logo"
          label="Logo"
          hint="Customers see it when they book, pay or sign."
        />
      </FormScreen>
    </ThemeProvider>
  )
}
