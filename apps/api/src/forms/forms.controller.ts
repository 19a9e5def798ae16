import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, ok, type Call } from '../http/handle'
import { FormSending } from './form-sending'
import { FormTemplates } from './form-templates'
import { FormsService } from './forms.service'
import { renderMarkdown } from './markdown'

@Controller()
export class FormsController {
  constructor(
    private readonly templates: FormTemplates,
    private readonly sending: FormSending,
    private readonly forms: FormsService,
  ) {}

  @Handle(routes.listFormTemplates)
  async list({ actor }: Call<typeof routes.listFormTemplates>) {
    return { items: await this.templates.list(actor) }
  }

  @Handle(routes.createFormTemplate)
  create({ actor, body }: Call<typeof routes.createFormTemplate>) {
    return this.templates.create(actor, body)
  }

  @Handle(routes.updateFormTemplate)
  update({ actor, params, body }: Call<typeof routes.updateFormTemplate>) {
    return this.templates.update(actor, params.id, body)
  }

  @Handle(routes.previewForm)
  async preview({ body }: Call<typeof routes.previewForm>) {
    return { html: await renderMarkdown(body.body) }
  }

  @Handle(routes.sendForm)
  async send({ actor, body }: Call<typeof routes.sendForm>) {
    return this.forms.get(actor, await this.sending.send(actor, body.customerId, body.templateId))
  }

  @Handle(routes.unsignedForms)
  unsigned({ actor, query }: Call<typeof routes.unsignedForms>) {
    return this.forms.unsigned(actor, query.cursor)
  }

  @Handle(routes.getFormRequest)
  get({ actor, params }: Call<typeof routes.getFormRequest>) {
    return this.forms.get(actor, params.id)
  }

  @Handle(routes.withdrawForm)
  async withdraw({ actor, params }: Call<typeof routes.withdrawForm>) {
    await this.forms.withdraw(actor, params.id)
    return ok
  }
}
