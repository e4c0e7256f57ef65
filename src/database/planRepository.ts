import type {Plan, Segment} from '../domain/plans/plan';
import type {SqlStatement} from '../services/storage';
import type {Database} from './database';
import {buildInsert} from './statements';

function buildPlanDelete(planId: string): SqlStatement {
  return ['DELETE FROM plans WHERE id = ?', [planId]];
}

/** Returns every plan, newest first. */
export async function loadPlans(database: Database): Promise<Plan[]> {
  const planRows = await database.query<Omit<Plan, 'segments'>>(
    'SELECT * FROM plans ORDER BY createdAtMs DESC',
  );
  const segmentRows = await database.query<Segment & {planId: string}>(
    'SELECT planId, kind, measure, amount, targetPaceSec FROM segments ORDER BY "order"',
  );
  const plansById = new Map<string, Plan>(
    planRows.map(row => [row.id, {...row, segments: []}]),
  );
  for (const {planId, ...segment} of segmentRows) {
    plansById.get(planId)?.segments.push(segment);
  }
  return [...plansById.values()];
}

/** Inserts `plan`, or replaces the stored plan with its ID and that plan's segments. */
export function writePlan(database: Database, plan: Plan): Promise<void> {
  const {segments, ...planRow} = plan;
  const segmentRows = segments.map((segment, index) => ({
    ...segment,
    id: `${plan.id}/${index + 1}`,
    planId: plan.id,
    order: index + 1,
  }));
  return database.executeBatch([
    buildPlanDelete(plan.id),
    buildInsert('plans', planRow),
    ...segmentRows.map(row => buildInsert('segments', row)),
  ]);
}

export function deletePlan(database: Database, planId: string): Promise<void> {
  return database.executeBatch([buildPlanDelete(planId)]);
}
