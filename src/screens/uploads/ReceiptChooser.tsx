import { isAcceptedReceipt, type AcceptedReceipt } from '@bluewren/contract/submissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { NavigationRow } from '../../components/NavigationRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { receiptsRecord } from '../../services/submissions/receiptsRecord';
import { useReceiptDescription } from '../receipts/useReceiptDescription';

interface ReceiptChooserProps {
  onChoose(reference: string): void;
}

const MAX_OPTION_COUNT = 30;

function ReceiptOption({
  receipt,
  onChoose,
}: ReceiptChooserProps & { receipt: AcceptedReceipt }): ReactElement {
  const { formatTimestamp } = useDateFormatter();
  const { icon, title } = useReceiptDescription(receipt);
  return (
    <NavigationRow
      variant="plain"
      icon={icon}
      title={receipt.reference}
      subtitle={`${title} · ${formatTimestamp(receipt.sentAt, 'medium')}`}
      onPress={() => onChoose(receipt.reference)}
    />
  );
}

/** A button that lists the most recent references in a sheet. It is hidden when there are none. */
export function ReceiptChooser({ onChoose }: ReceiptChooserProps): ReactElement | null {
  const { t } = useTranslation();
  const receipts = useRecord(receiptsRecord).data?.items.filter(isAcceptedReceipt) ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (receipts.length === 0) {
    return null;
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function chooseReference(reference: string): void {
    setIsOpen(false);
    onChoose(reference);
  }

  const label = t('uploads.form.chooseReceipt');
  return (
    <>
      <Button variant="outlined" icon="clipboard" label={label} onPress={openSheet} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {receipts.slice(0, MAX_OPTION_COUNT).map((receipt) => (
            <ReceiptOption key={receipt.id} receipt={receipt} onChoose={chooseReference} />
          ))}
        </Sheet>
      )}
    </>
  );
}
