// A released migration never changes, so limits are literals here and not the domain's constants.

const HEX_PATTERN = `'#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'`;

export const CREATE_TABLES: readonly string[] = [
  `create table paints (
    id text primary key,
    name text not null check (name <> ''),
    nameKey text unique,
    brand text,
    aliases text not null check (json_type(aliases) = 'array'),
    collection text,
    hex text not null check (hex glob ${HEX_PATTERN}),
    colorSource text not null check (colorSource in ('published', 'estimated', 'user')),
    pigments text not null check (json_type(pigments) = 'array'),
    transparency text not null check (transparency in ('transparent', 'semi', 'opaque')),
    staining text not null check (staining in ('low', 'medium', 'high')),
    granulating integer not null check (granulating in (0, 1)),
    specialType text not null check (specialType in ('none', 'iridescent', 'pearlescent')),
    lightfast text check (lightfast in ('I', 'II', 'III', 'IV')),
    note text not null,
    isCustom integer not null check (isCustom = (nameKey is not null))
  ) strict`,

  `create table palettes (
    id text primary key,
    name text not null check (name <> ''),
    nameKey text not null unique,
    isActive integer not null check (isActive in (0, 1)),
    createdAt text not null,
    updatedAt text not null
  ) strict`,
  `create unique index palettesOneActive on palettes (isActive) where isActive = 1`,

  `create table palettePaints (
    paletteId text not null references palettes (id) on delete cascade,
    paintId text not null references paints (id),
    position integer not null check (position between 0 and 59),
    primary key (paletteId, paintId),
    unique (paletteId, position)
  ) strict`,
  `create index palettePaintsByPaint on palettePaints (paintId)`,

  `create table photos (
    id text primary key,
    fileUri text not null unique,
    width integer not null check (width > 0),
    height integer not null check (height > 0),
    whitePointX real check (whitePointX between 0 and 1),
    whitePointY real check (whitePointY between 0 and 1),
    whitePointHex text check (whitePointHex glob ${HEX_PATTERN}),
    createdAt text not null,
    check ((whitePointX is null) = (whitePointHex is null)),
    check ((whitePointY is null) = (whitePointHex is null))
  ) strict`,

  `create table samples (
    id text primary key,
    photoId text not null references photos (id) on delete cascade,
    x real not null check (x between 0 and 1),
    y real not null check (y between 0 and 1),
    hex text not null check (hex glob ${HEX_PATTERN}),
    position integer not null,
    unique (photoId, position)
  ) strict`,
  `create trigger samplesLimit before insert on samples
    when (select count(*) from samples where photoId = new.photoId) >= 12
    begin select raise(abort, 'photoId already has 12 samples'); end`,

  // paintAId and paintBId are not foreign keys: a recipe outlives its paints.
  `create table recipes (
    id text primary key,
    name text not null check (name <> ''),
    notes text not null,
    tags text not null check (json_type(tags) = 'array'),
    targetHex text not null check (targetHex glob ${HEX_PATTERN}),
    paintAId text not null,
    paintAName text not null,
    paintAHex text not null check (paintAHex glob ${HEX_PATTERN}),
    paintBId text not null,
    paintBName text not null,
    paintBHex text not null check (paintBHex glob ${HEX_PATTERN}),
    ratioA integer not null check (ratioA between 5 and 95),
    water integer not null check (water between 0 and 90),
    predictedHex text not null check (predictedHex glob ${HEX_PATTERN}),
    matchPct integer not null check (matchPct between 0 and 100),
    modelId text not null,
    sampleId text references samples (id) on delete set null,
    createdAt text not null,
    updatedAt text not null
  ) strict`,
  `create index recipesBySample on recipes (sampleId)`,

  `create table settings (
    id integer primary key check (id = 1),
    appearance text not null check (appearance in ('system', 'light', 'dark')),
    mixingModelId text not null,
    lastTargetHex text check (lastTargetHex glob ${HEX_PATTERN}),
    lastBackupAt text,
    lastPhotoId text references photos (id) on delete set null,
    catalogVersion integer
  ) strict`,
  `insert into settings (id, appearance, mixingModelId) values (1, 'system', 'spectral')`,
];
