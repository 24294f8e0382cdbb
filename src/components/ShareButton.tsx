import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePlatform } from '../hooks/usePlatform';
import { usePlusGate } from '../hooks/usePlusGate';
import type { ShareableFile } from '../platform/file.interface';
import { Banner } from './Banner';
import { Button } from './Button';

interface ShareButtonProps {
  label: string;
  busyLabel: string;
  failureMessage: string;
  disabled: boolean;
  createFile: () => Promise<ShareableFile>;
}

/** Creates a file and opens the share sheet, for Plus users. A cancelled share shows no message. */
export function ShareButton({
  label,
  busyLabel,
  failureMessage,
  disabled,
  createFile,
}: ShareButtonProps) {
  const { files } = usePlatform();
  const navigation = useNavigation();
  const requirePlus = usePlusGate();
  const [status, setStatus] = useState<'idle' | 'creating' | 'sharing' | 'failed'>('idle');
  const isCreating = status === 'creating';
  useAnnouncement(isCreating ? busyLabel : undefined);

  async function shareFile(): Promise<void> {
    setStatus('creating');
    try {
      const file = await createFile();
      // Leaving the screen while the file is being created cancels the share.
      if (navigation.isFocused()) {
        setStatus('sharing');
        await files.shareFile(file);
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      {status === 'failed' && <Banner message={failureMessage} tone="danger" />}
      <Button
        disabled={disabled}
        icon="share-variant-outline"
        isBusy={isCreating || status === 'sharing'}
        label={isCreating ? busyLabel : label}
        onPress={() => requirePlus(shareFile)}
      />
    </>
  );
}
