import { groundOf, type Brand } from '../links/brands'
import { qrPicture } from '../links/qr'
import { template } from '../links/template'
import type { Mail } from './mailer'

/** What a mail says, as plain text throughout. */
export interface Letter {
  subject: string
  opening: string
  heading: string
  details: string[]
  /** What its QR picture holds. */
  code?: string
  action: { label: string; url: string }
}

const CODE_ID = 'code@business-day'

// Mail readers drop style sheets, so the styles are inline.
const html = template<Letter & { business: string; greeting: string; ground: string }>(`
<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title><%= it.subject %></title></head>
<body style="margin:0;background:#FBF7F1;color:#2F2A2C;font:16px/1.5 system-ui,Arial,sans-serif">
<div style="max-width:480px;margin:auto;background:#FFFFFF;overflow-wrap:anywhere">
  <p style="margin:0;padding:20px;font-size:20px;font-weight:bold;color:#FFFFFF;background:<%= it.ground %>"><%= it.business %></p>
  <div style="padding:4px 20px 20px">
    <p><%= it.greeting %><br><%= it.opening %></p>
    <h1 style="margin:0;font-size:22px"><%= it.heading %></h1>
    <% for (const line of it.details) { %><div><%= line %></div><% } %>
    <% if (it.code) { %>
      <p><img src="cid:${CODE_ID}" width="240" height="240" alt="Your booking code"><br>Show this code at the door.</p>
    <% } %>
    <p><a href="<%= it.action.url %>" style="display:inline-block;padding:12px 24px;border-radius:24px;font-weight:bold;text-decoration:none;color:#FFFFFF;background:<%= it.ground %>"><%= it.action.label %></a></p>
    <p style="font-size:13px;color:#6A6368">This link is private to you.</p>
  </div>
</div>
</body>
</html>`)

export async function renderLetter(
  letter: Letter,
  brand: Brand,
  customerName: string,
): Promise<Omit<Mail, 'to'>> {
  const { subject, opening, heading, details, code, action } = letter
  const greeting = `Hello ${customerName},`
  const facts = [heading, ...details].join('\n')
  return {
    subject,
    text: [greeting, opening, facts, `${action.label}: ${action.url}`, brand.name].join('\n\n'),
    html: html({ ...letter, greeting, business: brand.name, ground: groundOf(brand.brandColor) }),
    attachments: code
      ? [{ filename: 'booking-code.png', cid: CODE_ID, content: await qrPicture(code) }]
      : [],
  }
}
