import { ActionButton } from '../../components/ui/ActionButton';
import { useIsOnline } from '../../context/NetworkContext';
import { useToast } from '../../context/ToastContext';
import { openSitePage } from '../../services/website';
import { strings } from '../../strings';

/** Opens a page of the website in the browser. */
export function SiteButton({ path, label, icon, style }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  return (
    <ActionButton
      size="small"
      variant="outlined"
      disabled={!isOnline}
      icon={isOnline ? icon : 'cloud-offline-outline'}
      label={label}
      note={isOnline ? undefined : strings.website.offline}
      onPress={() => openSitePage(path).catch(() => showToast(strings.website.failed))}
      style={style}
    />
  );
}
