import { once } from 'node:events'
import type { AddressInfo } from 'node:net'

import escapeHtml from 'escape-html'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

import { startHttpServer } from '../stack/httpServer'

export interface CaughtMessage {
  recipients: string[]
  subject: string
  text: string
  /** `text` with its paragraphs and links as HTML. */
  textAsHtml: string
}

export interface MailCatcher {
  smtpPort: number
  /** Serves the messages as a page at `/` and as JSON at `/messages`, newest first. */
  inboxUrl: string
  stop(): Promise<void>
}

function renderInbox(messages: CaughtMessage[]): string {
  const articles = messages.map(
    ({ recipients, subject, textAsHtml }) =>
      `<hr><p>To: ${escapeHtml(recipients.join(', '))}</p>
       <article dir="auto"><h2>${escapeHtml(subject)}</h2>${textAsHtml}</article>`,
  )
  return `<!doctype html><html lang="en"><title>Fanous mail</title>
    <body style="font-family: sans-serif; max-width: 48rem; margin: 2rem auto">
    <h1>Caught mail (${messages.length})</h1>${articles.join('')}`
}

/** Accepts SMTP on loopback and keeps the messages in memory. A port of 0 takes any free port. */
export async function startMailCatcher(ports: {
  smtpPort: number
  inboxPort: number
}): Promise<MailCatcher> {
  const messages: CaughtMessage[] = []
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', textAsHtml = '' }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address)
        messages.unshift({ recipients, subject, text, textAsHtml })
        callback()
      }, callback)
    },
  })
  smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`))
  const smtpListener = smtpServer.listen(ports.smtpPort, '127.0.0.1')
  await once(smtpListener, 'listening')

  const inbox = await startHttpServer((request, response) => {
    const isJson = request.url === '/messages'
    response.setHeader('Content-Type', isJson ? 'application/json' : 'text/html; charset=utf-8')
    response.end(isJson ? JSON.stringify(messages) : renderInbox(messages))
  }, ports.inboxPort)

  return {
    smtpPort: (smtpListener.address() as AddressInfo).port,
    inboxUrl: inbox.url,
    async stop() {
      await Promise.all([inbox.stop(), new Promise<void>((resolve) => smtpServer.close(resolve))])
    },
  }
}
