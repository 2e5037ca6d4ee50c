const starterSet = {
  title: 'Starter set',
  subtitle:
    'New senders read these stories in order. Hold and drag one to move it.',
  firstSubtitle:
    'These stories introduce you to your senders, the people who pray for you. Publish one, and you can invite them.',
  reorder: 'Reorder',
  moveUp: 'Move up: {{title}}',
  moveDown: 'Move down: {{title}}',
  moved: '{{title}} is now story {{position}} of {{storyCount}}.',
  reorderFailed: "The new order wasn't saved",
  storyCount: '{{storyCount}} of up to {{maxCount}} stories',
  addStory: 'Add a story',
  inviteSenders: 'Invite senders',
  writeFirstStory: 'Write your first story',
};

const updates = {
  title: 'Updates',
  subtitle: 'Your senders read the newest one first.',
  post: 'Post an update',
  continueDraft: 'Continue your draft',
  emptyTitle: 'No updates yet',
  emptyMessage:
    'A few lines about this week help your senders know how to pray.',
};

const ownStories = {
  untitled: { starter: 'New story', update: 'New update' },
  published: 'Published',
  draft: 'Draft',
  unsavedEdits: 'Unsaved edits',
  notSent: "Didn't send",
  onThisPhone: 'Only on this phone',
  unwritten: 'Make it yours',
  stepCount_one: '{{count}} step',
  stepCount_other: '{{count}} steps',
  posted: {
    none: '{{date}}',
    photo: '{{date}} · Photo',
    video: '{{date}} · Video',
  },
  options: 'Options for {{title}}',
  edit: 'Edit',
  preview: 'Preview as a sender',
  atMinimum: 'A starter set keeps at least {{minCount}} stories',
  atMinimumHint: 'Add another story first, or rewrite this one.',
  removedTitle: 'This story has been removed',
  removedMessage: 'It was deleted on another device.',
  confirmations: {
    publish: {
      title: 'Publish this story?',
      message: 'Everyone on your team will be able to read it.',
      confirmLabel: 'Publish',
      toast: 'Story published',
    },
    unpublish: {
      title: 'Return this story to draft?',
      message: "Your senders won't see it until you publish it again.",
      confirmLabel: 'Return to draft',
      toast: 'Returned to draft',
    },
    delete: {
      title: 'Delete "{{title}}"?',
      message:
        "Your senders will no longer see it, and it can't be brought back. Their prayers and notes stay.",
      confirmLabel: 'Delete',
      toast: 'Deleted',
    },
    discard: {
      title: 'Discard this draft?',
      message:
        'Its text and any photo or video will be removed from Alongside.',
      confirmLabel: 'Discard draft',
      toast: 'Draft discarded',
    },
  },
  lastPublishedWarning:
    'This is your only published story. Nobody can join your team until you publish another.',
};

// No guiding question may ask for a place or a real name.
const storyGuides = {
  introduction: {
    title: 'Who I am',
    steps: [
      'What first drew you to this work?',
      'What do you enjoy on an ordinary day?',
      'What has God been teaching you lately?',
      'What makes you laugh?',
      'Which verse or song keeps you going?',
    ],
    prayerPrompt: 'What would you love someone to pray for you?',
  },
  work: {
    title: 'What I do',
    steps: [
      'What kind of work fills your days?',
      'Why does it matter to you?',
      'What small thing has encouraged you?',
      'What are you still learning?',
      'What do you hope to see a year from now?',
    ],
    prayerPrompt: 'How can your senders pray for this work?',
  },
  needs: {
    title: 'What I need',
    steps: [
      'What feels hard in this season?',
      'What helps you rest and keep going?',
      'What do you need wisdom for?',
      'What do you miss?',
      'What are you thankful for?',
    ],
    prayerPrompt: 'What is one thing to ask God for?',
  },
  starter: {
    title: 'Give it a short title',
    steps: [
      'What would you like your senders to know?',
      'How did it begin?',
      'What has it meant to you?',
      'What has surprised you?',
      'What comes next?',
    ],
    prayerPrompt: 'How can your senders pray about this?',
  },
  update: {
    title: "What's new?",
    steps: ['Tell it in a sentence or two.'],
    prayerPrompt: 'How can your senders pray about this?',
  },
};

const storyForm = {
  preview: 'Preview',
  previewPlaceholders: {
    title: 'Your title',
    step: 'What you write will appear here.',
    prayerPrompt: 'How to pray will appear here.',
  },
  labels: { title: 'Title', prayerPrompt: 'How to pray' },
  missing: {
    title: 'Add a title.',
    prayerPrompt: 'Tell your senders how to pray.',
  },
  sceneGroup: 'Scene',
  scenes: {
    coast: 'Coast',
    mountains: 'Mountains',
    terraces: 'Terraces',
    savanna: 'Savanna',
    desert: 'Desert',
    city: 'City',
  },
  addMedia: { starter: 'Add a photo', update: 'Add photo or video' },
  change: 'Change',
  changeMedia: { photo: 'Change photo', video: 'Change video' },
  preparingMedia: 'Getting it ready…',
  pickPhoto: 'Choose a photo',
  takePhoto: 'Take a photo',
  pickVideo: 'Choose a video',
  recordVideo: 'Record a video',
  videoLimit: 'Up to {{maxSeconds}} seconds',
  removeMedia: { photo: 'Remove photo', video: 'Remove video' },
  removeMediaHint: 'Show a drawn scene instead',
  safetyNote:
    'Location data is removed before senders see it. Faces, signs and landmarks can still identify you.',
  fileDetails: {
    photo: '{{megabytes}} MB',
    video: '{{duration}} · {{megabytes}} MB',
  },
  mediaTypes: { photo: 'Photo', video: 'Video' },
  violations: {
    tooLong: {
      title: 'This video is too long',
      hint: 'Trim it to {{maxSeconds}} seconds, or choose another.',
      message: 'Videos can be up to {{maxSeconds}} seconds.',
    },
    tooLarge: {
      title: 'This video is too large',
      hint: 'Trim it, or record one here, which makes a smaller file.',
      message: 'Videos can be up to {{maxMegabytes}} MB.',
    },
  },
  pickFailures: {
    libraryDenied:
      "Alongside isn't allowed to open your photos. You can allow it in your phone's settings.",
    cameraDenied:
      "Alongside isn't allowed to use the camera. You can allow it in your phone's settings.",
    failed:
      "That file couldn't be added. Check that your phone has free space, or choose another.",
  },
  openSettings: 'Open Settings',
  uploading: { photo: 'Sending your photo…', video: 'Sending your video…' },
  uploadedSize: '{{sent}} of {{total}} MB',
  stopUpload: 'Stop and keep as draft',
  uploadFailed: {
    photo: "Your photo didn't send",
    video: "Your video didn't send",
  },
  uploadInterrupted: 'The upload was interrupted. Your draft is kept.',
  offline: {
    starter: 'Saving needs a connection',
    update: 'Posting needs a connection',
  },
  draftKept: 'Your draft is kept on this phone.',
  uploadStopped: 'Sending stopped',
  changesSaved: 'Changes saved',
  saveChanges: 'Save changes',
  leave: {
    title: 'Keep your edits?',
    keep: 'Keep for later',
    keepHint: "They stay on this phone. Senders won't see them yet.",
    discard: 'Discard edits',
  },
};

const storyEditor = {
  newTitle: 'New story',
  editTitle: 'Edit story',
  step: 'Step {{stepNumber}}',
  stepMissing: 'Write at least one step.',
  addStep: 'Add a step',
  stepHint:
    'Each step is one screen, and you can have up to {{maxCount}}. Leave out any name or place that could put someone at risk.',
  removeStep: 'Remove step {{stepNumber}}',
  removeStepTitle: 'Remove step {{stepNumber}}?',
  removeStepMessage: 'What you wrote in it will be removed too.',
  removeStepConfirm: 'Remove step',
  publish: 'Publish',
  saveDraft: 'Save draft',
  published: 'Story published',
  draftSaved: 'Draft saved',
};

const updateComposer = {
  newTitle: 'New update',
  editTitle: 'Edit update',
  caption: 'Caption',
  captionMissing: 'Add a caption.',
  post: 'Post',
  postWithout: {
    photo: 'Post without the photo',
    video: 'Post without the video',
  },
  correctionHint: "Your senders won't be notified again.",
  posted: 'Update posted',
};

const videoRecorder = {
  start: 'Start recording',
  stop: 'Stop recording',
  flip: 'Flip camera',
  remaining: '{{duration}} left',
  timeUsed: 'Time used',
  hint: 'Check for faces, signs and landmarks.',
  saving: 'Saving your video…',
  openSettings: 'Open Settings',
  muted: 'The microphone is off, so this video will have no sound.',
  failed:
    "That recording couldn't be saved. Check that your phone has free space, and try again.",
  undetermined: {
    title: 'Record a short video',
    message:
      'Alongside needs your camera and microphone. Nothing leaves your phone until you tap Post.',
    action: 'Continue',
  },
  denied: {
    title: 'The camera is off',
    message:
      "Allow it in your phone's settings, or go back and choose a video you already have.",
    action: 'Open Settings',
  },
  unavailable: {
    title: "The camera didn't start",
    message:
      'Another app may be using it. Try again, or go back and choose a video you already have.',
    action: 'Retry',
  },
};

export const authoring = {
  ownStories,
  starterSet,
  storyEditor,
  storyForm,
  storyGuides,
  updateComposer,
  updates,
  videoRecorder,
};
