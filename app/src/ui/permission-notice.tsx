import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { showError } from './toasts';

interface PermissionNoticeProps {
  /** The permission's name in the system's settings, such as "Camera". */
  permissionName: string;
  message: string;
  /** Shows "Try again", for a screen with no other way to ask again. */
  onRetry?(): void;
}

/** Explains a refused permission and links to the settings. A page cannot open its browser's settings, so it shows the steps. */
export function PermissionNotice({ permissionName, message, onRetry }: PermissionNoticeProps): ReactNode {
  const [areStepsShown, setAreStepsShown] = useState(false);
  const openSettings = (): void => {
    if (Platform.OS === 'web') setAreStepsShown(true);
    else Linking.openSettings().catch(showError);
  };
  return (
    <Banner message={message}>
      <Button label="Open settings" variant="secondary" icon={Settings} onPress={openSettings} />
      {onRetry && <Button label="Try again" variant="secondary" onPress={onRetry} />}
      {areStepsShown && (
        <Sheet title="Browser settings" onClose={() => setAreStepsShown(false)}>
          <Text>1. Tap the icon beside this page’s address, and open the site’s settings.</Text>
          <Text>2. Set {permissionName} to Allow.</Text>
          <Text>3. Come back here and try again.</Text>
        </Sheet>
      )}
    </Banner>
  );
}
