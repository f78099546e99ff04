import { AppButton } from '../../common/AppButton.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';

/** A notice with one button. It covers no control, so the operator can finish typing first. */
export function WorkNotice({ action, ...bannerProps }) {
  return <NoticeBanner trailing={<AppButton variant="secondary" {...action} />} {...bannerProps} />;
}
