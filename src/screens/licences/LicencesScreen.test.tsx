import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';
import { libraries, texts } from './libraries.json';

it('displays a library’s licence text when its row is pressed', async () => {
  await renderApp();
  await press('Settings', 'tab');
  await press(/^General/);
  await press('Licences');

  await press(/^@expo\/ui, MIT/);

  expect(screen.getByText(/^Permission is hereby granted, free of charge/)).toBeOnTheScreen();
});

it.each([
  ['a transitive package', 'scheduler', 'Permission is hereby granted'],
  ['a transitive package of the desktop app', 'tabbable', 'Permission is hereby granted'],
  ['a native dependency', 'Folly', 'TERMS AND CONDITIONS FOR USE'],
  ['the font', '@expo-google-fonts/inter', 'SIL OPEN FONT LICENSE'],
])('has the licence text of %s', (_kind, name, expectedText) => {
  const library = libraries.find((candidate) => candidate.name === name);

  expect(texts[library.textIndex]).toContain(expectedText);
});
