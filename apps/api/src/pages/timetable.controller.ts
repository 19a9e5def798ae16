import { fields, formatMoney, oneTimeCode, type PaymentOption } from '@business-day/shared'
import { Body, Controller, Get, Param, Post, Query, Res, UseFilters } from '@nestjs/common'
import { parse as parseCookies } from 'cookie'
import { z } from 'zod'
import { SelfBooking } from '../booking-link/self-booking'
import { PASS_LIFE, Visitors } from '../booking-link/visitors'
import { obey } from '../bookings/booking-store'
import { Settings } from '../core/settings'
import { PublicPages } from '../http/handle'
import { parseInput } from '../http/input'
import { timetablePath, type Brand } from '../links/brands'
import { CustomerLinks } from '../links/customer-links'
import { faultIn, PageErrors, typedIn, type PageResponse } from './page-errors'
import { Timetable } from './timetable'
import { codeStep, emailStep, whoStep } from './views/public'

const COOKIE = 'visitor'

const emailForm = z.object({ email: fields.email })
const codeForm = z.object({ code: oneTimeCode })
const knownForm = z.object({ customerId: fields.id, entitlementId: fields.optional(fields.id) })
const newForm = z.object({ name: fields.name })

interface Address {
  slug: string
  sessionId: string
}

type Visit = Awaited<ReturnType<TimetableController['visit']>>

const atListPrice = (priceMinor: number, { currency }: Brand) =>
  priceMinor ? `Book, and pay ${formatMoney(priceMinor, currency)} later` : 'Book'

function wayToPay({ entitlement, priceMinor }: PaymentOption, brand: Brand) {
  if (!entitlement) return { entitlementId: '', label: atListPrice(priceMinor, brand) }
  const { id, name, creditsLeft } = entitlement
  const label =
    creditsLeft === null ? `Book with ${name}` : `Use a credit: ${name}, ${creditsLeft} left`
  return { entitlementId: id, label }
}

/** The booking link: pick a session, prove an address, say who is coming. */
@PublicPages()
@UseFilters(PageErrors)
@Controller('book/:slug')
export class TimetableController {
  constructor(
    private readonly settings: Settings,
    private readonly timetable: Timetable,
    private readonly visitors: Visitors,
    private readonly selfBooking: SelfBooking,
    private readonly links: CustomerLinks,
  ) {}

  @Get()
  async week(
    @Param('slug') slug: string,
    @Query('from') from: unknown,
    @Res() response: PageResponse,
  ) {
    const brand = await this.timetable.open(slug, response)
    response.send(
      await this.timetable.week(
        brand,
        parseInput(z.object({ from: fields.date.optional() }), { from }).from,
      ),
    )
  }

  @Get(':sessionId')
  async session(@Param() address: Address, @Res() response: PageResponse) {
    const visit = await this.visit(address, response)
    obey(visit.refusal)
    const { brand, title, offer, email } = visit
    response.send(email ? await this.who(visit, email) : emailStep(brand, title, { offer }))
  }

  @Post(':sessionId/code')
  async sendCode(@Param() address: Address, @Body() body: unknown, @Res() response: PageResponse) {
    const { brand, title, offer, refusal } = await this.visit(address, response)
    obey(refusal)
    try {
      const { email } = parseInput(emailForm, body)
      await this.visitors.sendCode(brand, email, response.req.ip)
      response.send(codeStep(brand, title, { offer, email }))
    } catch (error) {
      const fault = faultIn(error, response)
      response.send(emailStep(brand, title, { offer, fault, email: typedIn(body, 'email') }))
    }
  }

  @Post(':sessionId/verify')
  async verify(@Param() address: Address, @Body() body: unknown, @Res() response: PageResponse) {
    const { brand, title, offer } = await this.visit(address, response)
    const { email } = parseInput(emailForm, body)
    try {
      const { code } = parseInput(codeForm, body)
      const pass = await this.visitors.prove(brand, email, code, response.req.ip)
      response.cookie(COOKIE, pass, {
        path: timetablePath(brand),
        maxAge: PASS_LIFE,
        httpOnly: true,
        // Another site's form can't book with it.
        sameSite: 'lax',
        secure: this.settings.publicUrl.startsWith('https:'),
      })
      response.redirect(303, offer.path)
    } catch (error) {
      response.send(codeStep(brand, title, { offer, email, fault: faultIn(error, response) }))
    }
  }

  @Post(':sessionId/book')
  async book(@Param() address: Address, @Body() body: unknown, @Res() response: PageResponse) {
    const visit = await this.visit(address, response)
    const { brand, session, offer, email } = visit
    if (!email) return response.redirect(303, offer.path)
    try {
      const who = parseInput(typedIn(body, 'customerId') ? knownForm : newForm, body)
      const bookingId = await this.selfBooking.book(brand, email, session.id, who)
      response.redirect(303, await this.links.pathOf('booking', brand.businessId, bookingId))
    } catch (error) {
      const fault = faultIn(error, response)
      response.send(await this.who(visit, email, { fault, typed: typedIn(body, 'name') }))
    }
  }

  @Post(':sessionId/leave')
  async leave(@Param() address: Address, @Res() response: PageResponse) {
    const { brand, offer, pass } = await this.visit(address, response)
    if (pass) await this.visitors.forget(brand, pass)
    response.clearCookie(COOKIE, { path: timetablePath(brand) }).redirect(303, offer.path)
  }

  async visit({ slug, sessionId }: Address, response: PageResponse) {
    const brand = await this.timetable.open(slug, response)
    const offered = await this.timetable.offer(brand, sessionId)
    const pass = parseCookies(response.req.get('cookie') ?? '')[COOKIE]
    const email = pass && (await this.visitors.addressOf(brand, pass))
    return { ...offered, brand, title: offered.session.activityName, pass, email }
  }

  private async who({ brand, title, session, offer }: Visit, email: string, mistake = {}) {
    const people = await this.selfBooking.choices(brand, email, session)
    return whoStep(brand, title, {
      ...mistake,
      offer,
      email,
      atListPrice: atListPrice(session.priceMinor, brand),
      people: people.map(({ options, ...person }) => ({
        ...person,
        ways: options.map((option) => wayToPay(option, brand)),
      })),
    })
  }
}
