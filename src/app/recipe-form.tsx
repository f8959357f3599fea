export { RecipeFormScreen as default } from '@/screens/mixing-book/recipe-form-screen';
