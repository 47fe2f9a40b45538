import {
  buildClient,
  buildCollaboration,
  buildListing,
  pressControl,
  renderApp,
} from '../../support';
import {
  buildBoardList,
  buildListingPage,
  SECOND_BOARD,
  waitForLastRequest,
} from '../listings/helpers';

test("a deleted account's board does not count as a choice", async () => {
  const {server} = await renderApp({
    user: buildClient(),
    responses: {
      getFeed: buildListingPage(buildListing()),
      listCollaborations: buildBoardList(
        buildCollaboration({otherMember: {isAccountDeleted: true}}),
        SECOND_BOARD,
      ),
      setReaction: ({params, body}) => ({...params, value: body.value}),
    },
  });

  await pressControl('Dislike');

  await waitForLastRequest(server, 'setReaction', {
    body: {collaborationId: SECOND_BOARD.id},
  });
});
