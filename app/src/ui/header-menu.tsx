import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { IconButton } from './button';
import type { Glyph } from './icon';
import { ListRow } from './list-row';
import { ConfirmSheet, Sheet, type Confirmation } from './sheet';

interface MenuItem {
  icon: Glyph;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  /** Asked before `onSelect` is called. */
  confirmation?: Confirmation;
  onSelect(): void;
}

interface HeaderMenuProps {
  /** Names the button for screen readers. */
  label: string;
  title: string;
  /** `false` leaves an item out. */
  items: (MenuItem | false)[];
}

/** The "more" button of a screen's header. Its sheet closes when an item is selected. */
export function HeaderMenu({ label, title, items }: HeaderMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [unconfirmedItem, setUnconfirmedItem] = useState<MenuItem | null>(null);

  const selectItem = (item: MenuItem): void => {
    setIsOpen(false);
    if (item.confirmation) setUnconfirmedItem(item);
    else item.onSelect();
  };
  const confirmItem = (): void => {
    setUnconfirmedItem(null);
    unconfirmedItem?.onSelect();
  };

  return (
    <>
      <IconButton icon={Ellipsis} label={label} color="onBand" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} isFlush onClose={() => setIsOpen(false)}>
          {items.map((item) => item && <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />)}
        </Sheet>
      )}
      {unconfirmedItem?.confirmation && (
        <ConfirmSheet
          {...unconfirmedItem.confirmation}
          onConfirm={confirmItem}
          onClose={() => setUnconfirmedItem(null)}
        />
      )}
    </>
  );
}
