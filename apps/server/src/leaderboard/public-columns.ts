/** The only columns of a user that a leaderboard shows. */
export const PUBLIC_COLUMNS_SQL = 'nickname, avatar, total_points as "totalPoints"';
