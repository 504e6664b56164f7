import { Cover } from './Cover.js';

function FirstPhotoCover({ document: { id, photos, photoPlaceholders }, ...coverProps }) {
  const [photoId] = photos;
  return (
    <Cover photoId={photoId} placeholder={photoPlaceholders[photoId]} seed={id} {...coverProps} />
  );
}

export function CourseCover({ course, ...coverProps }) {
  return <FirstPhotoCover document={course} name={course.categoryId} {...coverProps} />;
}

export function RoomCover({ room, ...coverProps }) {
  return <FirstPhotoCover document={room} name="room" {...coverProps} />;
}

/** `summary` holds copies of a course's fields: a listing, ticket, pass purchase or waitlist entry. */
export function SummaryCover({ summary, ...coverProps }) {
  return (
    <Cover
      photoId={summary.photoId}
      placeholder={summary.photoPlaceholder}
      name={summary.categoryId}
      seed={summary.courseId}
      {...coverProps}
    />
  );
}
