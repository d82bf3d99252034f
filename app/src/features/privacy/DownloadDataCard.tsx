import Download from 'lucide-react-native/icons/download';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Card } from '../../ui/layout';
import { TitledText } from './TitledText';
import { useDownloadData, useIsDownloadingData } from './useDownloadData';

export function DownloadDataCard() {
  const download = useDownloadData();
  const isDownloading = useIsDownloadingData();
  return (
    <Card gap="sm">
      <TitledText
        title="Keep a copy"
        detail="One JSON file with your profile, asks, photos, votes, points and messages."
      />
      <ErrorText message={download.error?.message} />
      <Button
        variant="secondary"
        icon={Download}
        label={isDownloading ? 'Preparing your file…' : 'Download my data'}
        isBusy={isDownloading}
        onPress={() => download.mutate()}
      />
    </Card>
  );
}
