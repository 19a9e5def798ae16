import type { Notification } from '@business-day/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'

/** How messages reach the app. A push service would be another implementation of this. */
export interface Notifier {
  /** Signs this device up. No message arrives before it. */
  register(): Promise<void>
  /** Gives the way to stop listening. */
  onMessage(handler: (message: Notification) => void): () => void
}

const noticedKey = (userId: string) => `noticed:${userId}`

/**
 * Raises the server's notifications inside the app, once on each device. As with push, a device
 * hears nothing from before it first registered.
 */
export class LocalNotifier implements Notifier {
  private readonly handlers = new Set<(message: Notification) => void>()
  private registered?: Promise<void>
  private noticed?: string[]

  constructor(private readonly userId: string) {}

  register(): Promise<void> {
    return (this.registered ??= AsyncStorage.getItem(noticedKey(this.userId)).then((saved) => {
      this.noticed = saved?.split(' ').slice(1)
    }))
  }

  onMessage(handler: (message: Notification) => void): () => void {
    this.handlers.add(handler)
    return () => void this.handlers.delete(handler)
  }

  /** Takes the server's latest, newest first, and raises the new ones oldest first. */
  async receive(latest: Notification[]): Promise<void> {
    if (!this.registered) return
    await this.registered
    const before = this.noticed
    const fresh = before ? latest.filter(({ id }) => !before.includes(id)) : []
    this.noticed = latest.map(({ id }) => id)
    for (const message of fresh.reverse()) for (const handler of this.handlers) handler(message)
    // The word in front keeps an empty list apart from none, which some stores can't.
    await AsyncStorage.setItem(noticedKey(this.userId), ['ids', ...this.noticed].join(' '))
  }
}
