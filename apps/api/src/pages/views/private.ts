// The pages behind a customer's private links.
import { input, view } from './layout'

export const bookingView = view<{
  status: { tone: string; text: string }
  customerName: string
  time: string
  place: string
  payment: string
  qr?: string
  /** What cancelling would do, while it is possible. */
  cancelling?: string
  timetable?: string
}>(`
<p class="note <%= it.status.tone %>"><%= it.status.text %></p>
<div class="card">
  <div>
    <h2><%= it.customerName %></h2>
    <p><%= it.time %></p>
    <p><%= it.place %></p>
    <p class="quiet"><%= it.payment %></p>
  </div>
  <% if (it.qr) { %>
    <img class="code" src="<%= it.qr %>" alt="Your booking code" width="240" height="240">
    <p class="quiet centred">Show this code at the door.</p>
  <% } %>
</div>
<% if (it.cancelling) { %>
  <details>
    <summary>Cancel this booking</summary>
    <form method="post" class="card">
      <p><%= it.cancelling %></p>
      <button class="danger">Yes, cancel it</button>
    </form>
  </details>
<% } %>
<% if (it.timetable) { %><a class="button second" href="<%= it.timetable %>">See the timetable</a><% } %>`)

export const formView = view<{
  customerName: string
  /** Made safe by the forms feature. */
  html: string
  revision: string
  signed?: string
  typed?: string
  fault?: string
}>(`
<% if (it.signed) { %><p class="note good"><%= it.signed %></p><% } %>
<p class="quiet">For <%= it.customerName %></p>
<div class="card prose"><%~ it.html %></div>
<% if (!it.signed) { %>
  <form method="post" class="card">
    <input type="hidden" name="revision" value="<%= it.revision %>">
    ${input('Your full name', 'name', 'autocomplete="name" maxlength="120" value="<%= it.typed ?? \'\' %>"')}
    <p class="quiet">By typing your name and pressing Sign, you agree to the text above.</p>
    <button>Sign</button>
  </form>
<% } %>`)

export const paymentView = view<{
  amount: string
  description: string
  customerName: string
  productName: string | null
  testLabel?: string
  status?: { tone: string; text: string }
  choices: { answer: string; label: string }[]
  until: string
}>(`
<% if (it.status) { %><p role="status" class="note <%= it.status.tone %>"><%= it.status.text %></p><% } %>
<div class="card">
  <p class="amount"><%= it.amount %></p>
  <div>
    <p><%= it.description %></p>
    <% if (it.productName && it.productName !== it.description) { %><p>Includes <%= it.productName %></p><% } %>
    <p class="quiet">For <%= it.customerName %></p>
  </div>
  <% if (it.testLabel) { %><p class="note warning"><%= it.testLabel %></p><% } %>
</div>
<% if (it.choices.length) { %>
  <form method="post">
    <% it.choices.forEach((choice, index) => { %>
      <button name="answer" value="<%= choice.answer %>" class="<%= index ? 'second' : '' %>"><%= choice.label %></button>
    <% }) %>
  </form>
  <p class="quiet centred">This link works until <%= it.until %>.</p>
<% } %>`)
