import { PrivacySwitch } from '../../privacy/PrivacySwitch';

export function DiscoverableSwitch() {
  return (
    <PrivacySwitch
      field="isDiscoverable"
      label="Let people find me by my number"
      detail="Applies if you sign in with a phone number."
    />
  );
}
