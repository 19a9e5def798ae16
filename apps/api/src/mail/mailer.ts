import { randomUUID } from 'node:crypto'
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createTransport, type SendMailOptions } from 'nodemailer'
import addressparser from 'nodemailer/lib/addressparser'
import type { Settings } from '../core/settings'

export interface Mail extends Pick<SendMailOptions, 'html' | 'attachments' | 'messageId'> {
  to: string
  subject: string
  text: string
  /** A one-time code that the mail carries. Without a mail server it is printed too. */
  code?: string
  /** Shown as the sender, with the address of `MAIL_FROM`. */
  senderName?: string
  /** Ids of what the mail is about, by which a saved copy can be erased. */
  tags?: string[]
}

export abstract class Mailer {
  abstract send(mail: Mail): Promise<void>

  /** Erases the copies that have this tag. A mail server leaves us none. */
  async erase(_tag: string): Promise<void> {}
}

function toMessage({ code, tags, senderName, ...message }: Mail, from: string): SendMailOptions {
  const address = addressparser(from, { flatten: true })[0]?.address
  return { ...message, from: senderName && address ? { name: senderName, address } : from }
}

const SMTP_TIMEOUT_MS = 10_000

class SmtpMailer extends Mailer {
  private readonly transport

  constructor(
    url: string,
    private readonly from: string,
  ) {
    super()
    this.transport = createTransport({
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    })
  }

  async send(mail: Mail): Promise<void> {
    await this.transport.sendMail(toMessage(mail, this.from))
  }
}

class DiskMailer extends Mailer {
  private readonly transport = createTransport({ streamTransport: true, buffer: true })

  constructor(
    private readonly directory: string,
    private readonly from: string,
  ) {
    super()
  }

  async send(mail: Mail): Promise<void> {
    const { message } = await this.transport.sendMail(toMessage(mail, this.from))
    const name = [Date.now(), randomUUID(), ...(mail.tags ?? []), 'eml'].join('.')
    await writeFile(join(await this.folder(), name), message)
    if (mail.code) console.log(`Code for ${mail.to}: ${mail.code}`)
  }

  override async erase(tag: string): Promise<void> {
    for (const name of await readdir(await this.folder()))
      if (name.split('.').includes(tag)) await rm(join(this.directory, name), { force: true })
  }

  private async folder(): Promise<string> {
    await mkdir(this.directory, { recursive: true, mode: 0o700 })
    return this.directory
  }
}

export const openMailer = ({ smtpUrl, mailFrom, dataDir }: Settings): Mailer =>
  smtpUrl ? new SmtpMailer(smtpUrl, mailFrom) : new DiskMailer(join(dataDir, 'mail'), mailFrom)
