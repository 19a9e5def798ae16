import { pathOf, roles, routes } from '@business-day/shared'
import { Controller, Get } from '@nestjs/common'
import { PATH_METADATA } from '@nestjs/common/constants'
import { ModulesContainer } from '@nestjs/core'
import { afterEach, beforeAll, expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { AccessGuard } from './access.guard'
import { isPublicPages, routeOf } from './handle'

const api = useApi()

const managers = ['owner', 'manager']
const desk = [...managers, 'frontDesk']

/** Written out again from the product's rules, so that a slip in the permission table shows. */
const allowed = {
  user: roles,
  member: roles,
  viewSessions: roles,
  checkIn: roles,
  timeOff: roles,
  reportIssues: roles,
  updateIssues: roles,
  customers: desk,
  book: desk,
  manageCustomers: managers,
  schedule: managers,
  setup: managers,
  ownBusiness: ['owner'],
}

const handlersOf = (controller) =>
  Object.getOwnPropertyNames(controller.prototype)
    .map((name) => Object.getOwnPropertyDescriptor(controller.prototype, name).value)
    .filter(
      (method) => method && method !== controller && Reflect.hasMetadata(PATH_METADATA, method),
    )

const undeclared = (controllers) =>
  controllers
    .filter((controller) => !isPublicPages(controller))
    .flatMap(handlersOf)
    .filter((handler) => !routeOf(handler))
    .map(({ name }) => name)

const allControllers = () =>
  [...api.app.get(ModulesContainer).values()].flatMap(({ controllers }) =>
    [...controllers.values()].map(({ metatype }) => metatype),
  )

test('every handler declares who may call it, and every route of the contract has one handler', () => {
  expect(undeclared(allControllers())).toEqual([])
  const handled = allControllers().flatMap(handlersOf).map(routeOf).filter(Boolean)
  const name = ({ method, path }) => `${method} ${path}`
  expect(handled.map(name).sort()).toEqual(Object.values(routes).map(name).sort())
})

test('a handler that declares nothing is caught here, and denied by the guard', async () => {
  @Controller()
  class Forgetful {
    @Get('/api/secrets')
    secrets() {}
  }
  expect(undeclared([Forgetful])).toEqual(['secrets'])
  const context = { getHandler: () => Forgetful.prototype.secrets, getClass: () => Forgetful }
  expect(await new AccessGuard().canActivate(context)).toBe(false)
})

test('only these routes are open without a token', () => {
  const open = Object.values(routes).filter(({ access }) => access === 'public')
  expect(open.map(({ method, path }) => `${method} ${path}`).sort()).toMatchInlineSnapshot(`
    [
      "GET /health",
      "GET /openapi.json",
      "GET /pictures/:id",
      "POST /auth/passkey-options",
      "POST /auth/start",
      "POST /auth/verify",
    ]
  `)
})

const staff = {}
let outsider

beforeAll(async () => {
  const studio = await api.openStudio()
  for (const role of roles) staff[role] = await studio.hire(role)
  outsider = (await api.openStudio()).owner.at(studio.business.id)
})

// One of the routes walked is leaving the business.
afterEach(() =>
  api.sql(`update memberships set status = 'active' where business_id = $1`, [outsider.businessId]),
)

const guarded = Object.values(routes).filter(
  (route) => route.access !== 'public' && route !== routes.signOut,
)

test.each(guarded.map((route) => [route.method, route.path, route]))(
  '%s %s admits only its roles',
  async (method, _, route) => {
    const path = pathOf(route, new Proxy({}, { get: () => crypto.randomUUID() }))
    const statusFor = async (person) =>
      (await person.send(method, path, method === 'GET' ? undefined : {})).status

    expect(await statusFor(api.nobody())).toBe(401)
    if (route.access !== 'user') expect(await statusFor(outsider)).toBe(403)
    for (const role of roles) {
      const status = await statusFor(staff[role])
      if (allowed[route.access].includes(role))
        expect([200, 201, 400, 404, 409], role).toContain(status)
      else expect(status, role).toBe(403)
    }
  },
)
