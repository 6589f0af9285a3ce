import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '../services/context';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { PALETTES, SPACING } from './theme';
import { showError, showToast } from './toasts';

interface LinkSheetProps {
  title: string;
  description: string;
  /** A path within the app, such as `/follow/ABC234`. Null until the server has issued it. */
  path: string | null;
  /** Shown large, for reading aloud. */
  code?: string | null;
  onClose(): void;
}

const styles = StyleSheet.create({ qrCode: { alignSelf: 'center' }, code: { letterSpacing: 6 } });

export function LinkSheet({ title, description, path, code, onClose }: LinkSheetProps): ReactNode {
  const { serverUrl, sharing } = useServices();
  const url = `${serverUrl}${path}`;
  const shareLink = async (): Promise<void> => {
    if ((await sharing.shareLink(url)) !== 'copied') return;
    onClose();
    showToast('Link copied');
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">{description}</Text>
      {path === null ? (
        <Banner message="The link appears here as soon as you have a connection." />
      ) : (
        <>
          <View role="img" aria-label="QR code of the link" style={styles.qrCode}>
            <QRCode
              value={url}
              size={188}
              quietZone={SPACING.md}
              color={PALETTES.light.text}
              backgroundColor={PALETTES.light.surface}
            />
          </View>
          {code ? (
            <Text variant="display" testID="link-code" selectable isCentered style={styles.code}>
              {code}
            </Text>
          ) : null}
          <Text variant="caption" color="textMuted" testID="link-url" selectable isCentered>
            {url}
          </Text>
          <Button label="Share link" icon={Share2} onPress={() => shareLink().catch(showError)} />
        </>
      )}
    </Sheet>
  );
}
