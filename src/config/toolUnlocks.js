/** The ToolUnlock rows. A tool without a row is available from level 1. */
export const TOOL_UNLOCKS = [
  { toolId: 'mirror', minLevel: 5 },
  { toolId: 'subtract', minLevel: 6 },
  { toolId: 'boxFill', minLevel: 8 },
];

export function getToolMinLevel(toolId) {
  return TOOL_UNLOCKS.find(unlock => unlock.toolId === toolId)?.minLevel ?? 1;
}
