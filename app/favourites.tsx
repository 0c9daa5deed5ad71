export { FavouritesScreen as default } from '../components/me/FavouritesScreen';
