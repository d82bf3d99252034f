import { Eye, EyeOff } from 'lucide-react';
import { useState } from 'react';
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
      {photoUrls.map((photoUrl, index) => (
        <div key={index} className="photo">
          <img
            src={getFullPhotoUrl(photoUrl)}
            alt={
              photoUrls.length > 1
                ? `Upload ${index + 1} of ${photoUrls.length}`
                : 'Upload under review'
            }
            onLoad={onLoad}
            onError={() => setHasFailed(true)}
          />
        </div>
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
    </div>
  );
}
