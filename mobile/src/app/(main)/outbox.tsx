export { OutboxScreen as default } from '../../features/coach/sharing/outbox-screen';
