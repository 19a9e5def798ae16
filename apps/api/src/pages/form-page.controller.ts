import { fields, formatDate } from '@business-day/shared'
import { Body, Controller, Get, Param, Post, Res, UseFilters } from '@nestjs/common'
import { z } from 'zod'
import { FormsService } from '../forms/forms.service'
import { PublicPages } from '../http/handle'
import { parseInput } from '../http/input'
import type { Brand } from '../links/brands'
import { faultIn, PageErrors, typedIn, type PageResponse } from './page-errors'
import { PrivateLinks } from './private-links'
import { formView } from './views/private'

const signatureForm = z.object({ name: fields.name, revision: fields.text(100).optional() })

@PublicPages()
@UseFilters(PageErrors)
@Controller('c/form/:token')
export class FormPageController {
  constructor(
    private readonly links: PrivateLinks,
    private readonly forms: FormsService,
  ) {}

  @Get()
  async show(@Param('token') token: string, @Res() response: PageResponse) {
    const { brand, id } = await this.links.open('form', token, response)
    response.send(await this.page(brand, id))
  }

  @Post()
  async sign(@Param('token') token: string, @Body() body: unknown, @Res() response: PageResponse) {
    const { brand, id, path } = await this.links.open('form', token, response)
    try {
      await this.forms.sign(brand, id, parseInput(signatureForm, body))
      response.redirect(303, path)
    } catch (error) {
      const fault = faultIn(error, response)
      response.send(await this.page(brand, id, { fault, typed: typedIn(body, 'name') }))
    }
  }

  private async page(brand: Brand, id: string, mistake = {}): Promise<string> {
    const { title, signedAt, signedName, ...form } = await this.forms.get(brand, id)
    const signed = signedAt
      ? `Signed by ${signedName} on ${formatDate(signedAt)}. Thank you!`
      : undefined
    return formView(brand, title, { ...form, ...mistake, signed })
  }
}
