import { randomUUID } from 'node:crypto'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createTransport, type SendMailOptions } from 'nodemailer'
import type { Settings } from '../core/settings'

export interface Mail extends Pick<SendMailOptions, 'html' | 'attachments'> {
  to: string
  subject: string
  text: string
  /** A one-time code that the mail carries. Without a mail server it is printed too. */
  code?: string
}

export abstract class Mailer {
  abstract send(mail: Mail): Promise<void>
}

const SMTP_TIMEOUT_MS = 10_000

class SmtpMailer extends Mailer {
  private readonly transport

  constructor(url: string, from: string) {
    super()
    this.transport = createTransport(
      {
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from },
    )
  }

  async send({ code, ...mail }: Mail): Promise<void> {
    await this.transport.sendMail(mail)
  }
}

class DiskMailer extends Mailer {
  private readonly transport

  constructor(
    private readonly directory: string,
    from: string,
  ) {
    super()
    this.transport = createTransport({ streamTransport: true, buffer: true }, { from })
  }

  async send({ code, ...mail }: Mail): Promise<void> {
    const { message } = await this.transport.sendMail(mail)
    await mkdir(this.directory, { recursive: true, mode: 0o700 })
    await writeFile(join(this.directory, `${Date.now()}-${randomUUID()}.eml`), message)
    if (code) console.log(`Code for ${mail.to}: ${code}`)
  }
}

export const openMailer = ({ smtpUrl, mailFrom, dataDir }: Settings): Mailer =>
  smtpUrl ? new SmtpMailer(smtpUrl, mailFrom) : new DiskMailer(join(dataDir, 'mail'), mailFrom)
