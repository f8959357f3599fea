export { RecipeScreen as default } from '@/screens/mixing-book/recipe-screen';
