import type { Ledger } from './Ledger';
import { Changes } from '../storage/Changes';
import type { DatabaseFile } from '../storage/Database';
import type { Records } from '../storage/load';
import { problemOf, type StorageProblem } from '../storage/problems';
import { Storage } from '../storage/Storage';

/** Stores the ledger behind the tracker's back, and turns every failure into a problem to show. */
export class Archivist {
  problem: StorageProblem | null = null;
  /** The write under way, which resolves once all that was asked for has been tried. */
  writing: Promise<void> | null = null;
  private isAsked = false;
  private readonly storage: Storage;

  constructor(
    file: DatabaseFile,
    private readonly onProblemChange: () => void,
  ) {
    this.storage = new Storage(file);
  }

  /** Undefined if the database can't be read. */
  async load(): Promise<Records | null | undefined> {
    let records;
    await this.attempt(async () => {
      records = await this.storage.load();
    });
    return records;
  }

  store(ledger: Ledger): void {
    if (ledger.unsaved.isEmpty) return;
    this.isAsked = true;
    this.writing ??= this.writeWhileAsked(ledger);
  }

  async discardFile(): Promise<void> {
    await this.attempt(() => this.storage.discard());
  }

  /** Whatever arrives during one write goes together in the next. A failure waits for a new event. */
  private async writeWhileAsked(ledger: Ledger): Promise<void> {
    while (this.isAsked) {
      this.isAsked = false;
      const changes = ledger.unsaved;
      ledger.unsaved = new Changes();
      const isStored = await this.attempt(() => this.storage.save(changes, ledger));
      if (!isStored) ledger.unsaved.reclaim(changes);
    }
    this.writing = null;
  }

  private async attempt(work: () => Promise<void>): Promise<boolean> {
    const before = this.problem;
    let problem: StorageProblem | null = null;
    try {
      await work();
    } catch (error) {
      problem = problemOf(error);
    }
    this.problem = problem;
    if (problem !== before) this.onProblemChange();
    return problem === null;
  }
}
