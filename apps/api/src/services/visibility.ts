// Who may see whom. Every list, page, photo and message goes through these conditions.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { blocks, conversations, dogs, friendRequests, notices, users } from '../db/schema';
import type { Viewer } from './context';
import { cellInRange, placeInRange } from './range';

/** An owner's id: a value, a column or a placeholder. */
type OwnerId = string | SQLWrapper;

/** The `dogs` table or an alias of it. */
type DogColumns = Record<'id' | 'ownerId' | 'cell' | 'hidden' | 'ownerStatus', SQLWrapper>;
type NoticeColumns = Record<'status' | 'endsAt' | 'lat' | 'lng', SQLWrapper>;

// Aliased, so that the conditions also work inside queries on these tables.
const block = alias(blocks, 'seen_block');
const owner = alias(users, 'seen_owner');
const request = alias(friendRequests, 'seen_request');
const chat = alias(conversations, 'seen_chat');
const notice = alias(notices, 'seen_notice');

/** Written as a set, which PostgreSQL reads once for a whole list. */
export function neitherBlocks(viewerId: OwnerId, ownerId: OwnerId): SQL {
  return sql`(${ownerId} in (
    select ${block.blockedId} from ${blocks} ${block} where ${block.blockerId} = ${viewerId}
    union all
    select ${block.blockerId} from ${blocks} ${block} where ${block.blockedId} = ${viewerId}
  )) is not true`;
}

/** The owner is not suspended, and neither has blocked the other. True for null: a deleted owner's chat stays. */
export function ownerIsShown(viewerId: OwnerId, ownerId: OwnerId): SQL {
  return sql`(${neitherBlocks(viewerId, ownerId)} and not exists (
    select from ${users} ${owner} where ${owner.id} = ${ownerId} and ${owner.status} <> 'active'
  ))`;
}

/** The same for a dog's owner, and the dog is not hidden. It says nothing of distance. */
export function dogIsShown(viewerId: OwnerId, dog: DogColumns = dogs): SQL {
  return sql`(not ${dog.hidden} and ${dog.ownerStatus} = 'active' and ${neitherBlocks(viewerId, dog.ownerId)})`;
}

/** The notice is neither cancelled nor over, and its place is in range. Its dog must be shown as well. */
export function noticeReaches(viewer: Viewer, now: Date, posted: NoticeColumns = notices): SQL {
  return sql`(${posted.status} = 'upcoming' and ${posted.endsAt} > ${now.toISOString()}
    and ${placeInRange(viewer.homeCell, posted)})`;
}

/** Whether two columns hold these two owners, the lower id first. */
export function isPair(lower: SQLWrapper, higher: SQLWrapper, one: OwnerId, other: OwnerId): SQL {
  return sql`(${lower} = least(${one}::uuid, ${other}::uuid) and ${higher} = greatest(${one}::uuid, ${other}::uuid))`;
}

function areInTouch(viewerId: OwnerId, ownerId: OwnerId): SQL {
  const ends = sql`${request.fromUserId}, ${request.toUserId}`;
  return sql`(exists (
    select from ${conversations} ${chat} where ${isPair(chat.userA, chat.userB, viewerId, ownerId)}
  ) or exists (
    select from ${friendRequests} ${request}
    where ${request.status} = 'pending' and ${isPair(sql`least(${ends})`, sql`greatest(${ends})`, viewerId, ownerId)}
  ))`;
}

/** Someone else's dog that the viewer can come across: in Nearby, in a notice, or by a request or a chat. */
export function canMeetDog(viewer: Viewer, now: Date, dog: DogColumns = dogs): SQL {
  return sql`(${dog.ownerId} <> ${viewer.id} and ${dogIsShown(viewer.id, dog)} and (
    ${cellInRange(viewer.homeCell, dog.cell)}
    or ${areInTouch(viewer.id, dog.ownerId)}
    or exists (
      select from ${notices} ${notice} where ${notice.dogId} = ${dog.id} and ${noticeReaches(viewer, now, notice)}
    )
  ))`;
}

/** Whether a dog's page and photos open for the viewer. */
export function canSeeDog(viewer: Viewer, now: Date, dog: DogColumns = dogs): SQL {
  if (viewer.role === 'moderator') return sql`true`;
  return sql`(${dog.ownerId} = ${viewer.id} or ${canMeetDog(viewer, now, dog)})`;
}
