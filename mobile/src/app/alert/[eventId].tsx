export { AlertDetailScreen as default } from '../../features/alerts/alert-detail-screen';
