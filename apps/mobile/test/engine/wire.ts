import axios, { AxiosError } from 'axios'
import { takeTurns } from '@/offline/engine/inTurn'

export const never = () => new Promise(() => {})

const overHttp = axios.getAdapter('http')
// One request at a time across all phones, so that a schedule plays out the same way every time.
const inTurn = takeTurns()
let inFlight = 0

/** Resolves once no request is on its way, and all that the replies set off has run. */
export async function quiet() {
  do {
    await inTurn(async () => {})
    await new Promise(setImmediate)
  } while (inFlight > 0)
}

/**
 * A phone's link to the real API, as an axios adapter. A fault applies to the calls that match,
 * such as `/POST \/checkins/`, as many `times` as it says, or else until `heal`.
 */
export function createWire() {
  const wire = {
    down: false,
    faults: [],
    held: [],
    /** Every call that reached the server, with its reply, whether or not that got back. */
    log: [],
    fault: (fault) => wire.faults.push({ match: /./, times: Infinity, ...fault }),
    heal: () => Object.assign(wire, { down: false, faults: [] }),
    release: () => wire.held.splice(0).forEach((deliver) => deliver()),
    sends: () => wire.log.filter(({ call }) => call === 'POST /checkins'),

    adapterFor: (life) => async (config) => {
      const call = `${config.method.toUpperCase()} ${config.url}`
      const lost = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
      await life.step()
      if (wire.down) throw lost
      const fault = wire.faults.find((one) => one.match.test(call) && one.times-- > 0) ?? {}
      if (fault.loseRequest) throw lost
      if (fault.answer) return { headers: {}, config, ...fault.answer }
      if (fault.hang) {
        await new Promise((timedOut) => life.after(config.timeout, timedOut))
        throw new AxiosError('timeout', AxiosError.ECONNABORTED, config)
      }

      inFlight++
      const reply = await inTurn(() => overHttp({ ...config, proxy: false })).finally(
        () => inFlight--,
      )
      const [sent, got] = [config.data, reply.data].map((text) => text && JSON.parse(text))
      wire.log.push({ call, sent, got, status: reply.status })
      if (fault.loseReply) throw lost
      if (fault.hold) await new Promise((deliver) => wire.held.push(deliver))
      await life.step()
      return reply
    },
  }
  return wire
}
