import { z } from 'zod'
import { done, id, list, localInstant, name, requiredText } from './fields'
import { route } from './route'

export const formTemplate = z.object({
  id: z.string(),
  title: z.string(),
  /** Markdown. */
  body: z.string(),
  /** Sent with a customer's first booking. */
  required: z.boolean(),
  active: z.boolean(),
})
export type FormTemplate = z.infer<typeof formTemplate>

const body = requiredText(20_000)
const flag = z.boolean('Send true or false.')

export const formTemplateInput = z.object({ title: name, body, required: flag.optional() })
export const formTemplateChanges = formTemplateInput.extend({ active: flag }).partial()

export const formRequest = z.object({
  id: z.string(),
  templateId: z.string(),
  title: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  customerEmail: z.string().nullable(),
  status: z.enum(['sent', 'signed']),
  sentAt: localInstant,
  signedAt: localInstant.nullable(),
  signedName: z.string().nullable(),
})
export type FormRequest = z.infer<typeof formRequest>

export const formRequestDetail = formRequest.extend({
  /** Safe to show as it is. Once signed, it is the text as signed. */
  html: z.string(),
  /** Changes with the title or text, so that nobody signs words they have not seen. */
  revision: z.string(),
})
export type FormRequestDetail = z.infer<typeof formRequestDetail>

export const formRoutes = {
  listFormTemplates: route({
    method: 'GET',
    path: '/form-templates',
    summary: 'The forms that can be sent, archived ones last',
    access: 'book',
    reply: list(formTemplate),
  }),
  createFormTemplate: route({
    method: 'POST',
    path: '/form-templates',
    summary: 'Add a form',
    access: 'setup',
    body: formTemplateInput,
    reply: formTemplate,
  }),
  updateFormTemplate: route({
    method: 'PATCH',
    path: '/form-templates/:id',
    summary: 'Edit or archive a form. Signed copies keep their text',
    access: 'setup',
    body: formTemplateChanges,
    reply: formTemplate,
  }),
  previewForm: route({
    method: 'POST',
    path: '/form-templates/preview',
    summary: 'Markdown as the customer would see it. Nothing is saved',
    access: 'setup',
    body: z.object({ body }),
    reply: z.object({ html: z.string() }),
    ownTransactions: true,
    status: 200,
  }),
  sendForm: route({
    method: 'POST',
    path: '/form-requests',
    summary: 'Ask a customer to sign a form. If it is waiting already, they are reminded',
    access: 'book',
    body: z.object({ customerId: id, templateId: id }),
    reply: formRequest,
  }),
  unsignedForms: route({
    method: 'GET',
    path: '/form-requests',
    summary: 'The forms that are waiting for a signature, oldest first',
    access: 'book',
    query: z.object({ cursor: id.optional() }),
    reply: list(formRequest),
  }),
  getFormRequest: route({
    method: 'GET',
    path: '/form-requests/:id',
    summary: 'A form that was sent, with its text and signature',
    access: 'book',
    reply: formRequestDetail,
  }),
  withdrawForm: route({
    method: 'DELETE',
    path: '/form-requests/:id',
    summary: 'Withdraw an unsigned form. Its link stops working',
    access: 'book',
    reply: done,
  }),
}
