import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useDevice } from '../../hooks/useServices';

type OpenUrl = (url: string, copyableText: string) => Promise<void>;

/** Opens `url` in another app. If none can, as on a tablet with no dialler, it copies the text. */
export function useOpenUrl(): OpenUrl {
  const { t } = useTranslation();
  const { links, system } = useDevice();
  const showToast = useToast();
  return (url, copyableText) =>
    links.openUrl(url).catch(() => {
      system.copyText(copyableText);
      showToast(t('help.copiedInstead', { text: copyableText }));
    });
}
