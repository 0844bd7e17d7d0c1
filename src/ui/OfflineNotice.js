import Notice from './Notice';

export default function OfflineNotice({ message = "You're offline", ...noticeProps }) {
  return <Notice icon="cloud-offline-outline" message={message} {...noticeProps} />;
}
