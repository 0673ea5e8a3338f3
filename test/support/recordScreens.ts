import { createFakePlatform } from '../fakes/fakePlatform';
import { ENGLISH } from '../fakes/locales';
import { launchApp, openLibrary, pressControl } from './appDriver';
import { createTestContext, createTestLibrary, listLabelledValues } from './builders';

type LibraryOptions = Parameters<typeof createTestLibrary>[1];

/** Launches the app with one library, opens it, and presses each control in turn. */
export async function launchLibrary(options: LibraryOptions, controlNames: string[], locale = ENGLISH) {
  const context = await createTestContext(createFakePlatform(locale));
  const library = await createTestLibrary(context, options);
  const platform = await launchApp(context.platform);
  await openLibrary('Items', options?.password);
  for (const name of controlNames) await pressControl(name);
  return { context, library, platform, listValues: () => listLabelledValues(context, library.id) };
}
