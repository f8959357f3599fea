import { router, type Href } from 'expo-router';

/** Screens without parameters. To reach another tab's first screen, use useOpenTab. */
export const ROUTES = {
  palettes: '/',
  reference: '/reference',
  mixingBook: '/mixing-book',
  photos: '/photos',
  settings: '/settings',
} as const;

/** A mix as the editor and the recipe form receive it. */
export interface MixRouteParams {
  paintAId: string;
  paintBId: string;
  ratioA: number;
  water: number;
  targetHex: string;
  /** The photo sample that the target came from. */
  sampleId?: string | null;
  /** The saved recipe that is being changed. */
  recipeId?: string;
}

type RouteParams = Record<string, string | number | null | undefined>;

function createHref(pathname: string, params: RouteParams): Href {
  const definedEntries = Object.entries(params).filter(([, value]) => value != null);
  return { pathname, params: Object.fromEntries(definedEntries) };
}

/** A hex travels without its "#", which would start a URL fragment. Read it with parseHexInput. */
function encodeMixParams({ targetHex, ...params }: MixRouteParams): RouteParams {
  return { ...params, target: targetHex.slice(1) };
}

export function getPaletteHref(paletteId: string): Href {
  return createHref('/palettes/[paletteId]', { paletteId });
}

export function getAddPaintsHref(paletteId: string): Href {
  return createHref('/add-paints', { paletteId });
}

/** With `paintId`, edits that paint. With `paletteId`, adds the new paint to that palette. */
export function getCustomPaintHref(params: { paletteId?: string; paintId?: string }): Href {
  return createHref('/custom-paint', params);
}

/** Without parameters, measures a color for the custom paint form. */
export function getMatchPaintHref(params: { paletteId?: string; paintId?: string }): Href {
  return createHref('/match-paint', params);
}

/** Opens in the current tab. `paletteId` is the palette that the paint was opened from. */
export function getPaintHref(paintId: string, paletteId?: string): Href {
  return createHref('/paints/[paintId]', { paintId, paletteId });
}

/** Opens in the current tab. */
export function getEditorHref(mix: MixRouteParams): Href {
  return createHref('/editor', encodeMixParams(mix));
}

export function getRecipeFormHref(mix: MixRouteParams): Href {
  return createHref('/recipe-form', encodeMixParams(mix));
}

/** Edits a saved recipe's name, notes and tags. */
export function getEditRecipeHref(recipeId: string): Href {
  return createHref('/recipe-form', { recipeId });
}

export function getRecipeHref(recipeId: string): Href {
  return createHref('/recipes/[recipeId]', { recipeId });
}

export function getFewestPaintsHref(photoId: string): Href {
  return createHref('/fewest-paints', { photoId });
}

/** A screen opened by a link has nothing behind it, and goes to the start instead. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(ROUTES.palettes);
}
