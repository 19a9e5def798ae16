// The pages behind the booking link.
import { input, view, type Link } from './layout'

export interface TimetableRow {
  clock: string
  name: string
  detail: string
  /** Only while it can be booked. */
  href?: string
}

export const timetableView = view<{
  span: string
  days: { title: string; rows: TimetableRow[] }[]
  weeks: Link[]
}>(`
<p class="quiet"><%= it.span %></p>
<% for (const day of it.days) { %>
  <h2><%= day.title %></h2>
  <ul class="card day">
    <% for (const row of day.rows) { %>
      <li><a class="session"<% if (row.href) { %> href="<%= row.href %>"<% } %>>
        <time><%= row.clock %></time>
        <div><strong><%= row.name %></strong><p class="quiet typed"><%= row.detail %></p></div>
        <% if (row.href) { %><span class="go">Book</span><% } %>
      </a></li>
    <% } %>
  </ul>
<% } %>
<% if (!it.days.length) { %><p class="card">Nothing is on these days. Try the next week.</p><% } %>
<nav aria-label="Weeks">
  <% for (const week of it.weeks) { %><a class="button second" href="<%= week.href %>"><%= week.label %></a><% } %>
</nav>`)

/** What each step of booking one session shows above its form. */
export interface Offer {
  path: string
  timetable: string
  time: string
  place: string
  terms: string
  description: string
  pictureUrl: string | null
}

const step = <Data>(source: string) =>
  view<Data & { offer: Offer; fault?: string }>(`
<div><p><strong><%= it.offer.time %></strong></p><p><%= it.offer.place %></p><p class="quiet"><%= it.offer.terms %></p></div>
${source}
<a class="button plain" href="<%= it.offer.timetable %>">Back to the timetable</a>`)

export const emailStep = step<{ email?: string }>(`
<form method="post" action="<%= it.offer.path %>/code" class="card">
  ${input('Your e-mail', 'email', 'type="email" autocomplete="email" maxlength="254" value="<%= it.email ?? \'\' %>"')}
  <p class="quiet">We’ll mail you a code, to check that it’s you.</p>
  <button>Send code</button>
</form>
<% if (it.offer.pictureUrl) { %><img class="picture" src="<%= it.offer.pictureUrl %>" alt=""><% } %>
<% if (it.offer.description) { %><p class="typed"><%= it.offer.description %></p><% } %>`)

export const codeStep = step<{ email: string }>(`
<form method="post" action="<%= it.offer.path %>/verify" class="card">
  <p>We sent a 6-digit code to <strong><%= it.email %></strong>.</p>
  <input type="hidden" name="email" value="<%= it.email %>">
  ${input('Code', 'code', 'inputmode="numeric" autocomplete="one-time-code" maxlength="12"')}
  <button>Continue</button>
  <button class="plain" formaction="<%= it.offer.path %>/code" formnovalidate>Send a new code</button>
  <a class="button plain" href="<%= it.offer.path %>">Use another address</a>
</form>`)

export interface Person {
  id: string
  name: string
  booked: boolean
  ways: { entitlementId: string; label: string }[]
}

export const whoStep = step<{
  email: string
  people: Person[]
  atListPrice: string
  typed?: string
}>(`
<h2>Who is coming?</h2>
<% for (const person of it.people) { %>
  <form method="post" action="<%= it.offer.path %>/book" class="card" aria-label="<%= person.name %>">
    <strong><%= person.name %></strong>
    <input type="hidden" name="customerId" value="<%= person.id %>">
    <% if (person.booked) { %>
      <p class="note good">Already booked</p><button class="second">View booking</button>
    <% } else person.ways.forEach((way, index) => { %>
      <button name="entitlementId" value="<%= way.entitlementId %>" class="<%= index ? 'second' : '' %>"><%= way.label %></button>
    <% }) %>
  </form>
<% } %>
<form method="post" action="<%= it.offer.path %>/book" class="card" aria-label="Someone new">
  ${input("<%= it.people.length ? 'Someone else’s full name' : 'Full name' %>", 'name', 'autocomplete="name" maxlength="120" value="<%= it.typed ?? \'\' %>"')}
  <button class="<%= it.people.length ? 'second' : '' %>"><%= it.atListPrice %></button>
</form>
<form method="post" action="<%= it.offer.path %>/leave">
  <button class="plain">Not <%= it.email %>?</button>
</form>`)
