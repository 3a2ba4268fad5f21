import { IonContent, IonRefresher, IonRefresherContent } from '@ionic/react';
import { add, arrowBack, chevronBack, cloudOfflineOutline, settingsOutline } from 'ionicons/icons';
import { use, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { IconButton } from './Button';
import { classes } from './classes';
import { FrameContext, OnTopContext } from './frame';
import { Icon } from './Icon';
import './page.css';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** `IconButton`s or a quiet `Button`, at the end of the header. */
  actions?: ReactNode;
  /** Stays under the header while the rest scrolls: the patient banner, a search box, a day picker. */
  pinned?: ReactNode;
  /** The main action, at thumb height and above the keyboard. */
  footer?: ReactNode;
  /** The floating "+" button. */
  add?: { label: string; to?: string; onClick?: () => void };
  /** Replaces the shell's Back, or adds one where it has none. */
  onBack?: () => void;
  /** False on forms, where pulling down should not reload anything. */
  refreshable?: boolean;
  contentRef?: Ref<HTMLIonContentElement>;
  className?: string;
  children: ReactNode;
}

/** Every screen's frame: header, offline banner, scrolling content and footer. */
export function Page({
  title,
  subtitle,
  actions,
  pinned,
  footer,
  refreshable = true,
  ...page
}: PageProps): ReactNode {
  const frame = use(FrameContext);
  const onTop = use(OnTopContext);
  const back = page.onBack ?? frame.back;
  const isList = frame.beside !== undefined;
  const heading = useRef<HTMLHeadingElement>(null);

  useEffect(() => {
    // Tells a screen reader that the screen changed, unless a field on it has taken the focus.
    const holder = heading.current?.closest('.page');
    if (onTop && !isList && !holder?.contains(document.activeElement))
      heading.current?.focus({ preventScroll: true });
  }, [onTop, isList]);

  return (
    <div className={classes('ion-page page', page.className)}>
      <div className={classes('page-header', !back && 'page-header-root')}>
        {back && (
          <IconButton
            icon={document.documentElement.classList.contains('ios') ? chevronBack : arrowBack}
            label="Back"
            onClick={back}
          />
        )}
        <div className="page-titles">
          <h1 ref={heading} tabIndex={-1}>
            {title}
          </h1>
          {subtitle && <p>{subtitle}</p>}
        </div>
        {actions}
        {frame.openSettings && (
          <IconButton icon={settingsOutline} label="Settings" onClick={frame.openSettings} />
        )}
      </div>
      {frame.offlineNotice && (
        <p className="offline-banner" role="status">
          <Icon icon={cloudOfflineOutline} />
          {frame.offlineNotice}
        </p>
      )}
      {pinned && <div className="page-pinned">{pinned}</div>}
      <IonContent ref={page.contentRef} role="none">
        {refreshable && (
          <IonRefresher
            slot="fixed"
            onIonRefresh={({ detail }) => void frame.refresh().finally(() => detail.complete())}
          >
            <IonRefresherContent />
          </IonRefresher>
        )}
        <div className={classes('page-body', page.add && 'page-body-under-add')}>{page.children}</div>
        {page.add && <IconButton slot="fixed" className="add-button" icon={add} {...page.add} />}
      </IonContent>
      {footer && <div className="page-footer">{footer}</div>}
    </div>
  );
}
