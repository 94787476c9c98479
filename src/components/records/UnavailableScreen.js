export { FallbackScreen as UnavailableScreen } from '../common/FallbackScreen';
