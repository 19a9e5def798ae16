import { EventEmitter, once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

/** A real mail server on loopback. Its mail is parsed, and has the envelope's `recipients`. */
export async function startSmtp(port = 0) {
  const received = []
  const arrivals = new EventEmitter()
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, done) =>
      simpleParser(stream, { keepCidLinks: true }).then((mail) => {
        received.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) })
        done()
        arrivals.emit('mail')
      }, done),
  })
  // A sender that is stopped drops its connection.
  server.on('error', () => {})
  await once(server.listen(port, '127.0.0.1'), 'listening')

  /** The first mail to an address with this in its subject, once it has come. */
  async function mailTo(address, subject) {
    const find = () =>
      received.find((mail) => mail.recipients.includes(address) && mail.subject.includes(subject))
    while (!find()) await once(arrivals, 'mail')
    return find()
  }
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    received,
    mailTo,
    codeFor: async (address) => (await mailTo(address, 'is your code')).subject.slice(0, 6),
    [Symbol.asyncDispose]: () => new Promise((resolve) => server.close(resolve)),
  }
}
