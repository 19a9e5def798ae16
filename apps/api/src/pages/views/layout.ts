import { defaultBrandColor } from '@business-day/shared'
import type { Brand } from '../../links/brands'
import { template } from '../../links/template'
import { stylesFor } from './styles'

const frame = template<{ brand?: Brand; title: string; styles: string; body: string }>(`
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <link rel="icon" href="<%= it.brand?.logoUrl ?? 'data:,' %>">
  <title><%= it.title %><%= it.brand ? ' · ' + it.brand.name : '' %></title>
  <style><%~ it.styles %></style>
</head>
<body>
  <header><div>
    <% if (it.brand?.logoUrl) { %><img src="<%= it.brand.logoUrl %>" alt=""><% } %>
    <%= it.brand?.name ?? 'Business Day' %>
  </div></header>
  <main><h1><%= it.title %></h1><%~ it.body %></main>
</body>
</html>`)

/** A whole page: `source` under a title, in the business's branding if the business is known. */
export function view<Data extends object>(source: string) {
  const body = template<Data>(source)
  return (brand: Brand | undefined, title: string, data: Data) =>
    frame({
      brand,
      title,
      body: body(data),
      styles: stylesFor(brand?.brandColor ?? defaultBrandColor),
    })
}

/** Template source for one labelled input, with `it.fault` under it. */
export const input = (label: string, name: string, attributes: string) => `
<label>${label}
  <input name="${name}" required ${attributes}<% if (it.fault) { %> aria-invalid="true" aria-describedby="fault" autofocus<% } %>>
</label>
<% if (it.fault) { %><p id="fault" role="alert" class="note bad"><%= it.fault %></p><% } %>`

export interface Link {
  label: string
  href: string
}

export const messageView = view<{ message: string; link?: Link }>(`
<p class="card"><%= it.message %></p>
<% if (it.link) { %><a class="button" href="<%= it.link.href %>"><%= it.link.label %></a><% } %>`)
