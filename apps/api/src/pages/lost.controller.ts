import { All, Controller, UseFilters } from '@nestjs/common'
import { PublicPages } from '../http/handle'
import { deadLink, PageErrors } from './page-errors'

/** Any other address under the customer's pages, such as a link that was cut short. */
@PublicPages()
@UseFilters(PageErrors)
@Controller()
export class LostController {
  @All(['c{/*rest}', 'book{/*rest}'])
  lost(): never {
    throw deadLink()
  }
}
