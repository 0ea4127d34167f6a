import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import type { Moment, TrackerEvent, WallOrder } from '@/native/TrackerBridge';

import { buildWithCore } from '../kotlin/compiler';

export interface CoreReply {
  standing: boolean;
  covering: boolean;
  connected: boolean;
  wakeAt: number | null;
  events: TrackerEvent[];
  order: WallOrder | null;
}

export type Argument = string | number | boolean | string[];

/** The Kotlin core in a JVM of its own. Replies come in the order of the requests. */
export class CoreProcess {
  private readonly jvm = spawn(
    'java',
    ['-cp', buildWithCore('replay'), 'app.scrolllimit.tracker.core.CoreServerKt'],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  private readonly replies = createInterface(this.jvm.stdout)[Symbol.asyncIterator]();

  async send(clock: Moment, command: string, args: Argument[]): Promise<CoreReply> {
    const fields = [clock.t, clock.utcOffsetMinutes, clock.elapsed, command, ...args];
    this.jvm.stdin.write(`${fields.map((field) => encodeURIComponent(String(field))).join(' ')}\n`);
    const reply = await this.replies.next();
    if (reply.done) throw new Error('The Kotlin core stopped');
    return JSON.parse(reply.value) as CoreReply;
  }

  stop(): void {
    this.jvm.stdin.end();
  }
}
