export { type NoticeKind, type Notify, useNotify } from './NotifyContext';
