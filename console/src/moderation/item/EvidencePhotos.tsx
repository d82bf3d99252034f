import { Eye, EyeOff } from 'lucide-react';
import { useState } from 'react';
import { Dialog } from '../ui/Dialog';
import { ShortcutButton } from '../ui/shortcuts';
import { getFullPhotoUrl } from './itemQuery';

interface EvidencePhotosProps {
  photoUrls: string[];
  /** A reported or removed photo is blurred until the moderator asks to see it. */
  startsBlurred: boolean;
  onLoad: () => void;
}

export function EvidencePhotos({ photoUrls, startsBlurred, onLoad }: EvidencePhotosProps) {
  const [isBlurred, setIsBlurred] = useState(startsBlurred);
  const [hasFailed, setHasFailed] = useState(false);
  const [enlargedPhoto, setEnlargedPhoto] = useState<{ url: string; label: string } | null>(null);
  const photos = photoUrls.map((photoUrl, index) => ({
    url: getFullPhotoUrl(photoUrl),
    label:
      photoUrls.length > 1 ? `Upload ${index + 1} of ${photoUrls.length}` : 'Upload under review',
  }));

  if (hasFailed) {
    return (
      <div className="photos empty-state">
        <p role="alert">The photo didn't load.</p>
        <ShortcutButton shortcut="v" onPress={() => setHasFailed(false)}>
          Try again
        </ShortcutButton>
      </div>
    );
  }
  return (
    <div className="photos" data-blurred={isBlurred}>
      {photos.map((photo, index) => (
        <button
          key={index}
          className="photo"
          aria-haspopup="dialog"
          disabled={isBlurred}
          onClick={() => setEnlargedPhoto(photo)}
        >
          <img
            src={photo.url}
            alt={photo.label}
            onLoad={onLoad}
            onError={() => setHasFailed(true)}
          />
        </button>
      ))}
      {startsBlurred && (
        <ShortcutButton
          shortcut="v"
          className="button blur-toggle"
          onPress={() => setIsBlurred(!isBlurred)}
        >
          {isBlurred ? <Eye size={18} /> : <EyeOff size={18} />}
          {isBlurred ? 'Show photo' : 'Blur photo'}
        </ShortcutButton>
      )}
      {enlargedPhoto && (
        <Dialog title="Photo" isFullScreen onClose={() => setEnlargedPhoto(null)}>
          <img className="enlarged-photo" src={enlargedPhoto.url} alt={enlargedPhoto.label} />
        </Dialog>
      )}
    </div>
  );
}
