import { cellAt, cellCentre, HOME_LIMITS, type Account, type AccountChange, type Point } from '@buddy/core';
import { eq, inArray } from 'drizzle-orm';
import { publish } from '../db/events';
import { users, type UserRow } from '../db/schema';
import { DAY_MS } from '../lib/clock';
import { placeNameNear } from '../lib/gazetteer';
import { Refusal } from '../lib/refusal';
import { spend, type Allowance } from './allowances';
import { inTransaction, type Context, type Viewer } from './context';

// Someone who could move freely would find a neighbour's cell by watching the distance change.
const HOME_MOVES: Allowance = {
  name: 'home moves',
  max: HOME_LIMITS.movesPerDay,
  windowMs: DAY_MS,
  code: 'home_limit',
  message: `A home can be set ${HOME_LIMITS.movesPerDay} times in 24 hours.`,
};

export function signInAgain(): Refusal {
  return new Refusal('unauthorized', 'Please sign in.');
}

/** Refuses an account that is gone or suspended. */
export function requireActive<User extends Pick<UserRow, 'status'>>(user: User | undefined): User {
  if (!user) throw signInAgain();
  if (user.status === 'suspended') throw new Refusal('suspended', 'This account has been suspended.');
  return user;
}

export function toViewer({ settings }: Context, user: Pick<UserRow, 'id' | 'email' | 'homeCell'>): Viewer {
  const role = settings.MODERATOR_EMAILS.includes(user.email) ? 'moderator' : 'owner';
  return { id: user.id, role, homeCell: user.homeCell };
}

export function toAccount(context: Context, user: UserRow): Account {
  const homePoint = user.homeCell === null ? null : cellCentre(user.homeCell);
  return {
    id: user.id,
    email: user.email,
    nickname: user.nickname,
    role: toViewer(context, user).role,
    status: user.status,
    homePoint,
    areaName: homePoint && placeNameNear(homePoint),
    onboarded: user.onboarded,
    notifyRequests: user.notifyRequests,
    notifyChat: user.notifyChat,
    notifyNotices: user.notifyNotices,
    pledgeAcceptedAt: user.pledgeAcceptedAt.toISOString(),
    createdAt: user.createdAt.toISOString(),
  };
}

/**
 * Makes other transactions that lock any of these owners wait, so that a rule checked now still holds at the
 * commit. The fixed order rules out a deadlock.
 */
export function lockOwners({ db }: Context, ids: string[]): Promise<UserRow[]> {
  return db.select().from(users).where(inArray(users.id, ids)).orderBy(users.id).for('no key update');
}

/** Locks the viewer's account, and reads it as it is now. */
export async function lockViewer(context: Context, viewer: Viewer): Promise<UserRow> {
  const [user] = await lockOwners(context, [viewer.id]);
  return requireActive(user);
}

export async function readAccount(context: Context, viewer: Viewer): Promise<Account> {
  const [user] = await context.db.select().from(users).where(eq(users.id, viewer.id));
  return toAccount(context, requireActive(user));
}

export async function changeAccount(
  context: Context,
  viewer: Viewer,
  change: AccountChange,
): Promise<Account> {
  if (Object.keys(change).length === 0) return readAccount(context, viewer);
  const [user] = await context.db.update(users).set(change).where(eq(users.id, viewer.id)).returning();
  return toAccount(context, requireActive(user));
}

/** Only the cell is kept. Setting the same cell again changes nothing, and does not count as a move. */
export function setHome(context: Context, viewer: Viewer, point: Point): Promise<Account> {
  return inTransaction(context, async (context) => {
    const user = await lockViewer(context, viewer);
    const homeCell = cellAt(point);
    if (homeCell !== user.homeCell) {
      await spend(context, HOME_MOVES, viewer.id);
      await context.db.update(users).set({ homeCell }).where(eq(users.id, viewer.id));
      await publish(context.db, { type: 'changed', topic: 'notices', userIds: [viewer.id] });
    }
    return toAccount(context, { ...user, homeCell });
  });
}
