import type { Mailer } from '@aprumo/server/adapters/mailer';
import type { SmsSender } from '@aprumo/server/adapters/sms';

export interface SentMessage {
  to: string;
  /** Only mail has one. */
  subject?: string;
  text: string;
}

/** Stands in for the mail and SMS servers. */
export class Outbox implements Mailer, SmsSender {
  private readonly messages: SentMessage[] = [];

  async send(message: SentMessage): Promise<void> {
    this.messages.unshift(message);
  }

  /** Newest first. */
  read(to?: string): SentMessage[] {
    return this.messages.filter((message) => !to || message.to === to);
  }
}

/** A clock that can be held at an instant. */
export class HeldClock {
  private held: Date | null = null;

  readonly now = (): Date => this.held ?? new Date();

  hold(instant: string | Date | null): void {
    this.held = instant === null ? null : new Date(instant);
  }
}
