import Photo from '../photos/Photo.js';
import Card from '../ui/Card.js';
import Txt from '../ui/Txt.js';

/** A record's note and photo, if it has either. */
export default function NoteCard({ record: { note, photoId } }) {
  if (note === '' && !photoId) return null;
  return (
    <Card>
      {note !== '' && <Txt>{note}</Txt>}
      {photoId && <Photo id={photoId} />}
    </Card>
  );
}
