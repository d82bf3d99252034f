import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useOpenPublicPage } from '../privacy/useOpenPublicPage';

interface TermsCheckboxProps {
  isAccepted: boolean;
  error: string | null;
  onChange: (isAccepted: boolean) => void;
}

export function TermsCheckbox({ isAccepted, error, onChange }: TermsCheckboxProps) {
  const openPublicPage = useOpenPublicPage();
  return (
    <Column>
      <ListRow
        isAction
        role="checkbox"
        aria-checked={isAccepted}
        icon={isAccepted ? SquareCheckBig : Square}
        label="I accept the terms"
        detail="Talk about the item, never about someone's body."
        onPress={() => onChange(!isAccepted)}
      />
      <ErrorText message={error} />
      <Row wraps>
        <Button
          isCompact
          variant="plain"
          role="link"
          label="Read the terms"
          onPress={() => openPublicPage('terms')}
        />
        <Button
          isCompact
          variant="plain"
          role="link"
          label="Privacy policy"
          onPress={() => openPublicPage('privacy')}
        />
      </Row>
    </Column>
  );
}
