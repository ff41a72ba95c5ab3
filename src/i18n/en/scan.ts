export const scan = {
  title: 'Your pages',
  advice:
    'Lay each page flat in good light, with all of it in view. Denk reads print, not handwriting.',
  pdfReady: 'Have it read, or add more pages first.',
  order: 'Check that they are in order, then have them read.',
  privacy:
    'Your photos never leave this device. Denk deletes its copies once they are read.',
  drop: 'You can also drop photos or a PDF onto this window.',
  add: { camera: 'Scan more', photos: 'Add photos', pdf: 'Add a PDF' },
  unopened: {
    camera:
      'The camera could not be opened. Allow it in your device’s settings, or pick photos instead.',
    photos: 'Your photos could not be opened. Try again, or scan the pages.',
    pdf: 'Your files could not be opened. Try again, or pick photos instead.',
  },
  name: {
    image: 'Page {{position}}',
    pdf: 'File {{position}}',
    pdfPage: '{{name}}, page {{position}}',
  },
  up: 'Move up: {{page}}',
  down: 'Move down: {{page}}',
  remove: 'Remove: {{page}}',
  moved: 'Moved to place {{position}}.',
  removed: '{{page}} removed.',
  full: {
    title: 'A list can have {{pages}} pages at most',
    text: 'To add another, remove one first.',
    leftOut_one: 'The last one you picked was left out.',
    leftOut_other: 'The last {{count}} you picked were left out.',
  },
  starting: 'Getting ready…',
  downloading: 'Downloading reader…',
  reading: 'Reading page {{page}} of {{pages}}…',
  cancelled: 'Reading stopped. Denk’s copies of the pages were deleted.',
  noReader: {
    title: 'The reader could not be downloaded',
    text: 'It needs the internet the first time. Check your connection and try again, or paste your list as text.',
  },
  failed: {
    title: 'Reading stopped unexpectedly',
    text: 'Your pages are still here. Try again, or paste your list as text.',
  },
  noPlan: {
    title: 'No meal plan found',
    text: 'Denk looks for meals, such as breakfast and lunch, with their foods. Check that these are the right pages.',
  },
  nothing: 'No page could be read',
  partly: 'Not every page could be read',
  goOn_one: 'Go on with the page that was read',
  goOn_other: 'Go on with the {{count}} pages that were read',
  fault: {
    blank: 'No print was found on it. Remove it, or take it again from closer.',
    blurred:
      'It is too blurred to read, or is handwritten. Take it again in good light, holding it straight and still.',
    corrupt:
      'It is damaged, or of a kind that cannot be opened here. Use a JPEG, PNG or PDF.',
    locked:
      'It is locked with a password. Use an unlocked copy, or screenshots of its pages.',
    tooManyBytes: 'It is larger than {{megabytes}} MB. Use a smaller copy.',
    tooManyPixels:
      'It is larger than {{megapixels}} megapixels. Use a smaller copy.',
    tooManyPages:
      'It takes the list past {{pages}} pages. Add only the pages with your meals.',
  },
};
