const { join } = require('node:path')
const { MessageChannel, receiveMessageOnPort, Worker } = require('node:worker_threads')
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

const built = join(__dirname, '../../../dist/stand-in')
const PATIENCE_MS = 120_000

/** Boots the real API in a thread. Calls block, because fake timers would outrun real async work. */
function bootApi() {
  const { port1, port2 } = new MessageChannel()
  const done = new Int32Array(new SharedArrayBuffer(4))
  const workerData = { port: port2, done, migrations: join(built, 'migrations') }
  new Worker(join(built, 'stand-in.js'), { workerData, transferList: [port2] }).unref()
  return (message) => {
    Atomics.store(done, 0, 0)
    port1.postMessage(message)
    if (Atomics.wait(done, 0, 0, PATIENCE_MS) === 'timed-out')
      throw new Error('The stand-in API did not answer.')
    return receiveMessageOnPort(port1).message
  }
}

let askApi

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.askApi = (message) => (askApi ??= bootApi())(message)
  }
}
