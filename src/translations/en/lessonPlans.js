/** Each step takes the template, so that the outline names its person, problem and prompts. */
export const lessonPlans = {
  title: 'Lesson plan',
  outlineTitle: minutes => `The lesson in ${minutes} minutes`,
  minutes: (from, to) => `${from}–${to} min`,
  goalsTitle: 'Success criteria',
  preparationTitle: 'Before you start',
  support: 'Support',
  stretch: 'Stretch',
  rubricTitle: 'Rubric',
  rubricLevels: ['Working towards', 'Expected', 'Greater depth'],
  rubricStrands: { design: 'Design', make: 'Make', evaluate: 'Evaluate' },

  easy: {
    preparation:
      'A tablet each or one between two, paper and pencils. Bring a real object like the one in the brief to pass round. Words to use: user, need, design, test.',
    steps: {
      empathise: ({ person }) =>
        `Tablets face down. Read this in role as “${person.label}”: “${person.quote}” Talk partners: how do they feel, and has that ever happened to you?`,
      define: ({ problem }) =>
        `Finish the sentence “They need something that…” together, then compare it with the brief: “${problem}” Read the goals aloud and show each one with your hands.`,
      ideate: () =>
        'Everyone folds a sheet in half and sketches two different ideas. Partners say one thing that they like about each. Circle the one to build.',
      prototype: ({ hint }) =>
        `Model the first few moves on the board, making a mistake and undoing it. Then pupils build. Half-way, stop and share the hint: “${hint}”`,
      test: ({ testPrompt }) =>
        `Swap tablets and ask: “${testPrompt}” Everyone makes one change, then hands in. Finish with the first discussion question.`,
    },
    support:
      'Build the base together, then set one goal at a time. Let pupils try the shape with real cubes first.',
    stretch:
      'Add one feature that the user did not ask for but would love, and explain why.',
    rubric: {
      design: [
        'Says who the design is for, with a prompt.',
        'Says who it is for and what they need, and sketches two ideas.',
        'Chooses between ideas by thinking about the user.',
      ],
      make: [
        'Builds a recognisable model that meets one or two goals.',
        'Meets most goals, and corrects mistakes without help.',
        'Meets every goal and adds a detail with a purpose.',
      ],
      evaluate: [
        'Says what they like about their model.',
        'Checks it against the goals and names one thing to improve.',
        'Makes an improvement and explains how it helps.',
      ],
    },
  },

  medium: {
    preparation:
      'A tablet each, squared paper and rulers. Find two existing products, or pictures of them, that solve this problem differently. Words to use: criteria, function, prototype, evaluate.',
    steps: {
      empathise: ({ person }) =>
        `Take the hot seat as “${person.label}”: “${person.quote}” Pairs think of one question to ask you. List what the class finds out.`,
      define: ({ problem }) =>
        `Share the problem: “${problem}” Compare the two products: what does each do well? For every goal, ask why it matters to this user.`,
      ideate: () =>
        'Three quick sketches, a minute each. Pupils choose one and label it to show how it meets each goal. A partner looks for the goal that is missing.',
      prototype: ({ hint }) =>
        `Function first, decoration last. Remind pupils to turn the model and check every side. For anyone not started after five minutes: “${hint}”`,
      test: ({ testPrompt }) =>
        `Partners test in role: “${testPrompt}” They give two stars and a wish. Pupils act on the wish and hand in. Close with a discussion question.`,
    },
    support:
      'Start from one of the three ideas in the app. Sketch the front view on squared paper and build from that.',
    stretch:
      'Write one more criterion for this user and meet it, or meet every goal with less material.',
    rubric: {
      design: [
        'Describes the need and sketches one idea.',
        'Sketches different ideas and labels how one meets the criteria.',
        'Borrows from existing products and justifies the choice.',
      ],
      make: [
        'Builds the main parts and meets some criteria with help.',
        'Follows the sketch and meets most criteria accurately.',
        'Meets every criterion, adapting the plan when it does not work.',
      ],
      evaluate: [
        'Says which criteria the model meets.',
        'Uses a partner’s feedback to make an improvement.',
        'Explains why the change works, using technical words.',
      ],
    },
  },

  hard: {
    preparation:
      'A tablet each, squared paper and rulers. Seat pupils in design teams of three. Some will need a second session to finish. Words to use: specification, constraint, trade-off, iterate.',
    steps: {
      empathise: ({ person }) =>
        `Introduce the client, “${person.label}”: “${person.quote}” Teams note what the client says, and what they might need but have not said.`,
      define: ({ problem }) =>
        `Teams turn the problem into a specification: “${problem}” Rank the goals. Which two pull against each other?`,
      ideate: () =>
        'Each pupil draws a front and a side view with sizes. The team questions each drawing: where is it most likely to fail?',
      prototype: ({ hint }) =>
        `Build a rough version in ten minutes, check the goals, then refine it. Pause once for a pupil to show something that failed and what they tried next. If needed: “${hint}”`,
      test: ({ testPrompt }) =>
        `Hold a design review with another team: “${testPrompt}” Pupils make one change and hand in. Each names a trade-off that they made. End on the last discussion question.`,
    },
    support:
      'Split the model into named parts and agree an order for building them. Aim for the top two goals first.',
    stretch:
      'Check the print warnings and solve them, then work out the real size that the client needs.',
    rubric: {
      design: [
        'Lists the client’s needs and draws one view.',
        'Ranks the criteria and draws two views with sizes.',
        'Spots needs that conflict and plans a trade-off.',
      ],
      make: [
        'Builds the separate parts and meets some criteria.',
        'Joins the parts into a working whole that meets most criteria.',
        'Meets every criterion with an efficient, printable model.',
      ],
      evaluate: [
        'Identifies a weakness when testing.',
        'Tests, improves and tests again, and describes what changed.',
        'Judges the result for the client, with evidence and next steps.',
      ],
    },
  },
};
