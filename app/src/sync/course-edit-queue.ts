import { ApiError, type CourseEdit } from '@golf/core';
import { isAccessError } from '../api/errors';
import type { LocalDatabase } from '../storage/local-database';
import { SerialQueue } from '../storage/serial-queue';

export interface CourseEditRequest {
  param: { id: string };
  json: CourseEdit;
}

/** The course cards saved without a connection. Each stays in SQLite until the server has answered it. */
export class CourseEditQueue {
  private readonly sendQueue = new SerialQueue();

  constructor(
    private readonly database: LocalDatabase,
    private readonly sendEdit: (request: CourseEditRequest) => Promise<unknown>,
    private readonly onRefused: (error: unknown) => void,
  ) {}

  addEdit(request: CourseEditRequest): Promise<void> {
    return this.database.runTransaction([
      [
        'insert into pending_course_edits (owner_id, payload) values (?, ?)',
        [this.database.ownerId, JSON.stringify(request)],
      ],
    ]);
  }

  /** Sends the oldest edit first. An edit that the server refuses is reported and dropped, so that it blocks no other. */
  sendEdits(): Promise<void> {
    return this.sendQueue.runTask(async () => {
      const rows = await this.database.readRows<{ sequence: number; payload: string }>(
        'select sequence, payload from pending_course_edits where owner_id = ? order by sequence',
        [this.database.ownerId],
      );
      for (const { sequence, payload } of rows) {
        await this.sendEdit(JSON.parse(payload) as CourseEditRequest).catch((error: unknown) => {
          const isRefused = isAccessError(error) || (error instanceof ApiError && error.code === 'invalid');
          if (!isRefused) throw error;
          this.onRefused(error);
        });
        await this.database.runTransaction([['delete from pending_course_edits where sequence = ?', [sequence]]]);
      }
    });
  }
}
