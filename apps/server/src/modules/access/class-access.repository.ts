import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { classes, type ClassRow } from '../../database/schema/classes.schema.js';
import { isTeacherOfClass } from './thread-access.sql.js';

@Injectable()
export class ClassAccessRepository {
  /** Every change to a class, its roster or its groups takes this lock before any thread's. */
  async lockTaughtClass(
    transaction: Transaction,
    userId: string,
    classId: string,
  ): Promise<ClassRow | undefined> {
    const [row] = await transaction
      .select()
      .from(classes)
      .where(and(eq(classes.id, classId), isTeacherOfClass(sql.param(userId), classes.id)))
      .for('no key update');
    return row;
  }
}
